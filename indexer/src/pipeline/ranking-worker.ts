import { parentPort, workerData } from "node:worker_threads";

import { rankClaimedEntries } from "./rank-entries";

parentPort!.postMessage(rankClaimedEntries(workerData));
