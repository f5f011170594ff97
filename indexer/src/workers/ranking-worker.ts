import { parentPort, workerData } from "node:worker_threads";

import { rankClaimedEntries } from "../ranking/rank-entries";

parentPort!.postMessage(rankClaimedEntries(workerData));
