// A child process that loads the functions package in its working directory,
// and runs one callable for each IPC message.
const functions = require(process.cwd());

process.on("message", async ({ name, data, uid }) => {
  try {
    const request = { data, auth: uid && { uid }, rawRequest: new Headers() };
    process.send({ response: await functions[name].run(request) });
  } catch (error) {
    process.send({ errorMessage: error.message });
  }
});

process.send({ functionNames: Object.keys(functions) });
