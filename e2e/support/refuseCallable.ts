/** Answers in place of the server, so that the shared content stays unchanged. */
export function refuseCallable(page, name, getDetails) {
  return page.route(`**/${name}`, (route) =>
    route.fulfill({
      status: 409,
      headers: { "access-control-allow-origin": "*" },
      json: {
        error: {
          status: "ABORTED",
          message: "Refused",
          details: getDetails(route.request().postDataJSON().data),
        },
      },
    })
  );
}
