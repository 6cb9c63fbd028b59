/** Exports the production entry for iOS and Android, and checks which source files it contains. */
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

const DEVELOPMENT_SOURCE = /^\/(dev|scripts|test)\/|\.test\.tsx?$/;
/** Its presence shows that the paths have the form that DEVELOPMENT_SOURCE expects. */
const APP_SOURCE = '/app/app.tsx';

function listBundledSources(platform: string): string[] {
  const directory = `dist/_expo/static/js/${platform}`;
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(`${directory}/${fileName}`, 'utf8'))
    .flatMap((json) => (JSON.parse(json) as { sources: string[] }).sources);
}

// The Hermes compiler has no build for Linux on Arm.
execSync('npx expo export --platform ios --platform android --source-maps --no-bytecode', {
  stdio: 'inherit',
});

for (const platform of ['ios', 'android']) {
  const sources = listBundledSources(platform);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (!sources.includes(APP_SOURCE)) throw new Error(`The ${platform} bundle lacks ${APP_SOURCE}`);
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} source files, none from dev/, scripts/ or test/`);
}
