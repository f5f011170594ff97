import { parentPort, workerData } from "node:worker_threads";

import { buildTermDetails } from "./term-details";

parentPort!.postMessage(buildTermDetails(workerData));
