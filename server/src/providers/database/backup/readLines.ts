import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { CommandError } from '../../../types/commandError.ts';
import { headerSchema } from './format.ts';

/** Reads a line only when it is asked for. Node's readline runs 1,024 lines ahead, and a line holds five photos. */
export async function* readLines(file: string): AsyncGenerator<string, undefined> {
  const chunks: AsyncIterable<string> = pipeline(
    createReadStream(file),
    createGunzip(),
    () => {},
  ).setEncoding('utf8');
  let line = '';
  try {
    for await (const chunk of chunks) {
      const [ending, ...later] = chunk.split('\n');
      line += ending;
      for (const next of later) {
        yield line;
        line = next;
      }
    }
  } catch (error) {
    const { syscall, message } = error as NodeJS.ErrnoException;
    throw new CommandError(
      syscall ? `Cannot read ${file}: ${message}` : `${file} is not a backup, or is damaged: ${message}`,
    );
  }
  if (line) yield line;
}

export const parseHeader = (line: string | undefined) =>
  line?.startsWith('{"lawnBackup":') ? headerSchema.safeParse(JSON.parse(line)).data : undefined;
