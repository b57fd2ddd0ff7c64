import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { PreviewLocation } from '../browser/open-preview';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');

/** One state of one screen. */
export interface Scenario extends PreviewLocation {
  /** `<screen>-<state>`, unique across areas. */
  name: string;
  /** Switches reduce motion off. `steps` then end with `pauseAnimationAfterClick`. */
  isAnimated?: true;
  /** Reaches the state after the app has loaded. */
  steps?: (page: Page) => Promise<unknown>;
}

export interface AreaScenario extends Scenario {
  area: string;
}

function listAreas(): string[] {
  return readdirSync(SCENARIO_DIRECTORY).map((fileName) => path.parse(fileName).name);
}

/** Loads the `scenarios` export of `scenarios/<area>.ts` for each of `areas`, by default all. */
export function loadScenarios(areas: string[] = listAreas()): AreaScenario[] {
  const loadModule = createRequire(__filename);
  return areas.flatMap((area) => {
    const { scenarios } = loadModule(path.join(SCENARIO_DIRECTORY, `${area}.ts`)) as {
      scenarios: Scenario[];
    };
    return scenarios.map((scenario) => ({ ...scenario, area }));
  });
}
