import { type DownloadRequest, ServerError } from "../services/api/packApi";

export type FileWriter = {
  initialSize: number;
  write(bytes: Uint8Array<ArrayBuffer>, position: number): Promise<unknown>;
  close(): Promise<void>;
};

const PARTIAL_CONTENT_STATUS = 206;

/** The download of the browser preview and of the tests. It resumes with a Range request. */
export async function downloadWithFetch(
  {
    url,
    fileName,
    signal,
    onProgress,
  }: Pick<DownloadRequest, "url" | "fileName"> & Partial<DownloadRequest>,
  openFileWriter: (fileName: string) => Promise<FileWriter>
): Promise<void> {
  const writer = await openFileWriter(fileName);
  try {
    const headers: HeadersInit =
      writer.initialSize > 0 ? { Range: `bytes=${writer.initialSize}-` } : {};
    const response = await fetch(url, { headers, signal, cache: "no-store" });
    if (!response.ok || !response.body) {
      throw new ServerError(`GET ${url} returned status=${response.status}`);
    }
    const reader = response.body.getReader();
    let position = response.status === PARTIAL_CONTENT_STATUS ? writer.initialSize : 0;
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      await writer.write(chunk.value, position);
      position += chunk.value.length;
      onProgress?.(position);
    }
  } finally {
    await writer.close();
  }
}
