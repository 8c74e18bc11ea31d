import { startCatalogueServer } from '../catalogue/startCatalogueServer';
import type { LlmSettings } from '../emulators/prepareProject';
import { startEmulators } from '../emulators/startEmulators';
import { startFakeLlmServer } from '../llm/fakeLlmServer';
import { assertPortsFree, assertProgramsInstalled } from './checkPrerequisites';
import type { Ports } from './ports';
import { startMetro } from './startMetro';

export interface DevServerOptions {
  host: string;
  ports: Ports;
  emulatorLogPath: string;
  metroLogPath?: string;
  /** A real provider in place of the fake LLM server. */
  llm?: LlmSettings;
  /** Keeps the emulators' data between runs. */
  dataDirectory?: string;
  /** EPUB files that the fake catalogue offers beside the samples. */
  extraBooksDirectory?: string;
}

/** Starts every server that the dev entry needs. After a failure, none is left running. */
export async function startDevServers(options: DevServerOptions) {
  const { host, ports, llm, extraBooksDirectory } = options;
  assertProgramsInstalled();
  await assertPortsFree(host, ports);

  const stopFunctions: (() => Promise<void>)[] = [];
  async function stop(): Promise<void> {
    await Promise.all(stopFunctions.splice(0).map((stopServer) => stopServer()));
  }

  try {
    const fakeLlm = await startFakeLlmServer({ port: ports.llm });
    stopFunctions.push(fakeLlm.close);

    const catalogue = await startCatalogueServer({
      host,
      port: ports.catalogue,
      extraBooksDirectory,
    });
    stopFunctions.push(catalogue.close);

    const emulators = await startEmulators({
      host,
      ports,
      llm: llm ?? fakeLlm.settings,
      logPath: options.emulatorLogPath,
      dataDirectory: options.dataDirectory,
      shouldWatch: true,
    });
    stopFunctions.push(emulators.stop);

    const aiProviderName = llm ? new URL(llm.baseUrl).hostname : 'Example AI';
    const metro = await startMetro({ host, ports, aiProviderName, logPath: options.metroLogPath });
    stopFunctions.push(metro.stop);

    return { stop, exited: Promise.race([emulators.exited, metro.exited]) };
  } catch (error) {
    await stop();
    throw error;
  }
}
