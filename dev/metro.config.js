module.exports = require("../scripts/metro.cjs").metroConfigFor(__dirname);
