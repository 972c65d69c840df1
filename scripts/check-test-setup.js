// Names a missing prerequisite in one line, before the Go tests fail on it package by package.
const { checkPrerequisites } = require('./prerequisites');

if (!process.env.HOPLINE_TEST_DATA_DIR) {
  console.log('Checks on the large map data are skipped: HOPLINE_TEST_DATA_DIR is not set.');
}

checkPrerequisites().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
