const FIRESTORE_READ_URL = /:(runQuery|batchGet)/;

function failRequest(route) {
  return route.fulfill({ status: 503, json: {} });
}

/**
 * Saves `<screenName>.loading` and `<screenName>.error` for the screen that
 * `openScreen` opens, and then loads it with Retry.
 */
export async function captureLoadStates(
  { app, page, t },
  screenName,
  openScreen
) {
  let releaseRequests;
  const loadingCaptured = new Promise((resolve) => (releaseRequests = resolve));
  await page.route(FIRESTORE_READ_URL, (route) =>
    loadingCaptured.then(() => failRequest(route))
  );
  await openScreen();
  await app.saveScreenshot(`${screenName}.loading`);

  releaseRequests();
  await app.getControl(t("common.retry")).first().scrollIntoViewIfNeeded();
  await app.saveScreenshot(`${screenName}.error`);

  await page.unroute(FIRESTORE_READ_URL);
  await app.pressControl(t("common.retry"));
}
