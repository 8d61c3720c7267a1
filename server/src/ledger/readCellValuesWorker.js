// The thread of readCellValues.ts. It is JavaScript, so that Node runs it both from the source tree and from dist/.
const { parentPort, workerData: partsByPath } = require('node:worker_threads');

const { zipSync } = require('fflate');
const readXlsxFile = require('read-excel-file/universal');

// A new archive gives the library only the parts that were measured, with their true sizes.
// A rejection becomes the Worker's `error` event.
readXlsxFile(zipSync(partsByPath, { level: 0 })).then((sheets) => parentPort.postMessage(sheets));
