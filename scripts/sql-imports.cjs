// Lets Node scripts import the migrations as text, as Babel's inline-import does for the app.
const { readFileSync } = require("node:fs");

require.extensions[".sql"] = (module, file) => {
  module.exports = readFileSync(file, "utf8");
};
