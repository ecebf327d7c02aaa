// Usage: tsx buildFunctions.ts --entry FILE --outdir DIRECTORY [--watch]
import { copyFile, mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";

import { build, type BuildOptions, context } from "esbuild";

import functionsPackage from "../../functions/package.json";
import { CITY_DATA_FILE_NAME } from "../../functions/src/cities/cityData";

import { buildCityData } from "./buildCityData";

const GENERATED_DIRECTORY = path.join(__dirname, "../../functions/generated");

async function writeCityData(outputDirectory: string): Promise<void> {
  const generatedPath = path.join(GENERATED_DIRECTORY, CITY_DATA_FILE_NAME);
  await mkdir(GENERATED_DIRECTORY, { recursive: true });
  await writeFile(generatedPath, JSON.stringify(buildCityData()));
  await mkdir(outputDirectory, { recursive: true });
  await copyFile(
    generatedPath,
    path.join(outputDirectory, CITY_DATA_FILE_NAME)
  );
}

async function buildFunctions(): Promise<void> {
  const { entry, outdir, watch } = parseArgs({
    options: {
      entry: { type: "string" },
      outdir: { type: "string" },
      watch: { type: "boolean" },
    },
  }).values;
  if (!entry || !outdir) {
    throw new Error("--entry and --outdir are required.");
  }

  await writeCityData(outdir);

  const options: BuildOptions = {
    entryPoints: [entry],
    outdir,
    bundle: true,
    platform: "node",
    format: "cjs",
    target: "node20",
    // A deployment installs these. It cannot install the workspace packages.
    external: Object.keys(functionsPackage.dependencies),
    sourcemap: true,
    sourcesContent: false,
    logLevel: "info",
  };
  if (watch) {
    await (await context(options)).watch();
  } else {
    await build(options);
  }
}

void buildFunctions();
