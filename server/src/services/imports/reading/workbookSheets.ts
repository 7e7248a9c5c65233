import { once } from 'node:events';
import { extname } from 'node:path';
import { MessageChannel, Worker, type MessagePort } from 'node:worker_threads';
import pLimit from 'p-limit';
import { notText, workbookTooLarge } from './failures.ts';

export type WorkbookInput = { bytes: Uint8Array; answerPort: MessagePort };
export type WorkbookAnswer = string[] | 'tooLarge' | 'unreadable';

/** TypeScript in a checkout, and JavaScript in the built package. */
const workerUrl = new URL(`./workbookWorker${extname(import.meta.url)}`, import.meta.url);
const resourceLimits = { maxOldGenerationSizeMb: 512 };
const inTurn = pLimit(1);

export const isWorkbook = (bytes: Buffer) => bytes.toString('latin1', 0, 4) === 'PK\x03\x04';

/** A sheet is parsed whole, which would hold up every request, and could take all of the server's memory. */
async function readInWorker(bytes: Buffer): Promise<WorkbookAnswer> {
  // Under `node --watch` a worker's default channel also carries Node's messages.
  const { port1: answers, port2: answerPort } = new MessageChannel();
  const workerData: WorkbookInput = { bytes, answerPort };
  const worker = new Worker(workerUrl, { workerData, transferList: [answerPort], resourceLimits });
  try {
    const [[answer]] = await Promise.all([once(answers, 'message'), once(worker, 'exit')]);
    return answer as WorkbookAnswer;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY') return 'tooLarge';
    throw error;
  }
}

/** Each sheet of an .xlsx file as CSV text, so that both kinds of file are then read alike. */
export async function workbookSheets(bytes: Buffer) {
  const answer = await inTurn(readInWorker, bytes);
  if (answer === 'tooLarge') throw workbookTooLarge();
  if (answer === 'unreadable') throw notText();
  return answer;
}
