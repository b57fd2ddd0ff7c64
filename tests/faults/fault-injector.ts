export const FAULT_KINDS = ['failedWrite', 'diskFull', 'termination'];

/**
 * Intercepts every database, photo and export write of the fake `services`.
 *
 * - `failedWrite` rejects the write at `writeIndex`.
 * - `termination` rejects that write and every later one, so no cleanup code has an effect.
 * - `diskFull` rejects every file write, and every database write that needs a new page.
 */
export async function installFaultInjector({ database, photoStore, fileTransfer }) {
  let activeFault = null;
  let writeCount = 0;
  let failedWriteCount = 0;

  function isInjectedWrite(writeIndex) {
    if (activeFault?.kind === 'failedWrite') return writeIndex === activeFault.writeIndex;
    return activeFault?.kind === 'termination' && writeIndex >= activeFault.writeIndex;
  }

  async function runWrite(write) {
    writeCount += 1;
    if (isInjectedWrite(writeCount - 1)) {
      failedWriteCount += 1;
      throw new Error(`Injected ${activeFault.kind}`);
    }
    try {
      return await write();
    } catch (error) {
      if (/disk is full|No space left/.test(error.message)) failedWriteCount += 1;
      throw error;
    }
  }

  function interceptMethods(service, methodNames) {
    for (const methodName of methodNames) {
      const method = service[methodName];
      service[methodName] = (...parameters) => runWrite(() => method(...parameters));
    }
    return service;
  }

  const connection = await database.getConnection();
  const { executeScript } = connection;
  const { createExportFile } = fileTransfer;
  // SQLite also rolls back after a termination, from its journal.
  connection.executeScript = (sql) =>
    sql === 'ROLLBACK' ? executeScript(sql) : runWrite(() => executeScript(sql));
  fileTransfer.createExportFile = async (...parameters) =>
    interceptMethods(await createExportFile(...parameters), ['appendBytes', 'deleteFile']);
  interceptMethods(connection, ['runStatement']);
  interceptMethods(fileTransfer, ['createExportFile', 'deleteCachedFiles']);
  interceptMethods(photoStore, [
    'importPhoto',
    'rotatePhoto',
    'writeBytes',
    'writeBase64',
    'deletePhoto',
  ]);

  return {
    /** Replaces the active fault; null removes it. */
    setFault(fault) {
      const isDiskFull = fault?.kind === 'diskFull';
      activeFault = fault;
      writeCount = 0;
      failedWriteCount = 0;
      database.setDiskFull(isDiskFull);
      photoStore.setWriteFailure(isDiskFull);
      fileTransfer.setWriteFailure(isDiskFull);
    },
    hasRejectedWrite: () => failedWriteCount > 0,
  };
}
