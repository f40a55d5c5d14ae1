import type { DictId } from "../../domain/dictionary";

type Operation<Result> = (cancelSignal: AbortSignal) => Promise<Result>;

/** Lets one operation at a time change the files of a dictionary. */
type OperationRunner = {
  /** Resolves to undefined, without running `operation`, while another one is running. */
  runOperation: <Result>(
    dictId: DictId,
    operation: Operation<Result>
  ) => Promise<Result | undefined>;
  /** Resolves once the running operation, if any, has ended. */
  cancelOperation: (dictId: DictId) => Promise<void>;
};

export function createOperationRunner(): OperationRunner {
  const operations = new Map<DictId, { controller: AbortController; result: Promise<unknown> }>();
  return {
    runOperation: async (dictId, operation) => {
      if (operations.has(dictId)) {
        return undefined;
      }
      const controller = new AbortController();
      const result = operation(controller.signal).finally(() => operations.delete(dictId));
      operations.set(dictId, { controller, result });
      return result;
    },
    cancelOperation: async (dictId) => {
      const operation = operations.get(dictId);
      operation?.controller.abort();
      await Promise.allSettled([operation?.result]);
    },
  };
}
