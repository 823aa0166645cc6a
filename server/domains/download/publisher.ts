import axios from 'axios';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

const SILENCE_TIMEOUT_MS = 60_000;
export const LARGEST_DOWNLOAD_BYTES = 100 * 1024 * 1024;

/** Fetches one of a publisher's files and reads it. Either failure names the address. */
export async function fetchPublished<Content>(
  base: string,
  file: string,
  read: (bytes: Buffer) => Content,
): Promise<Content> {
  const url = `${base.replace(/\/+$/, '')}/${file}`;
  const { data } = await axios
    .get<Buffer>(url, {
      responseType: 'arraybuffer',
      timeout: SILENCE_TIMEOUT_MS,
      maxContentLength: LARGEST_DOWNLOAD_BYTES,
    })
    .catch((error: Error) => {
      throw new Error(`${url} could not be downloaded.`, { cause: error.cause ?? error });
    });
  try {
    return read(data);
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError({ issues: error.issues.slice(0, 1) }) : error;
    throw new Error(`${url} is not in the format that its publisher used.`, { cause });
  }
}

export function csvOf<Row>(row: z.ZodType<Row>): (bytes: Buffer) => Row[] {
  return (bytes) =>
    z
      .array(row)
      .min(1)
      .parse(parse(bytes, { columns: true, bom: true, skip_empty_lines: true }));
}
