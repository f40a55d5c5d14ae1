import { DownloadTask, type DownloadTaskOptions } from "expo-file-system";
import { Platform } from "react-native";

import { type DownloadRequest, ServerError } from "../api/packApi";
import { getPackFile } from "./devicePackStorage";

/** expo-file-system reports a 4xx or 5xx status only in the message of its error. */
const HTTP_ERROR_PATTERN = /\bHTTP [45]\d\d\b/;

/** iOS resumes only from the data that pausing a task produces. Android resumes from an offset. */
const iosResumeDataByUrl = new Map<string, string | undefined>();

function createDownloadTask({ url, fileName, onProgress }: DownloadRequest): DownloadTask {
  const file = getPackFile(fileName);
  const options: DownloadTaskOptions = {
    onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
  };
  const resumeData = Platform.select({
    ios: iosResumeDataByUrl.get(url),
    android: file.exists ? String(file.size) : undefined,
  });
  iosResumeDataByUrl.delete(url);
  return resumeData
    ? DownloadTask.fromSavable({ url, fileUri: file.uri, isDirectory: false, resumeData }, options)
    : new DownloadTask(url, file, options);
}

export async function downloadToDevice(request: DownloadRequest): Promise<void> {
  const task = createDownloadTask(request);
  const pauseTask = (): void => task.pause();
  request.signal.addEventListener("abort", pauseTask);
  try {
    const file = await (task.state === "paused" ? task.resumeAsync() : task.downloadAsync());
    if (!file) {
      iosResumeDataByUrl.set(request.url, task.savable().resumeData);
      throw new Error(`Download of url=${request.url} was aborted`);
    }
  } catch (error) {
    throw HTTP_ERROR_PATTERN.test(String(error)) ? new ServerError(String(error)) : error;
  } finally {
    request.signal.removeEventListener("abort", pauseTask);
    task.release();
  }
}
