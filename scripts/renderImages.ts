/** Renders the SVG sources to the shipped images. Usage: npm run images [-- imageName ...] */
import { readdirSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

interface ImageSet {
  outputDirectory: string;
  format: 'webp' | 'png';
  sizePx: number;
  options: sharp.WebpOptions | sharp.PngOptions;
}

const IMAGE_SETS: ImageSet[] = [
  {
    outputDirectory: 'assets/illustrations',
    format: 'webp',
    sizePx: 640,
    options: { quality: 82, alphaQuality: 90, effort: 5, smartSubsample: true },
  },
  {
    outputDirectory: 'assets/brand',
    format: 'png',
    sizePx: 1024,
    options: { compressionLevel: 9 },
  },
  {
    outputDirectory: 'assets/widget',
    format: 'png',
    sizePx: 600,
    options: { compressionLevel: 9, palette: true },
  },
];

// At this density a 512-unit canvas is 1,536 px wide, which is larger than every output.
const DENSITY_DPI = 216;

async function renderImageSet(imageSet: ImageSet, selectedNames: string[]): Promise<void> {
  const { outputDirectory, format, sizePx, options } = imageSet;
  const sourceDirectory = path.join(outputDirectory, 'source');
  const imageNames = readdirSync(sourceDirectory)
    .map(fileName => path.basename(fileName, '.svg'))
    .filter(imageName => selectedNames.length === 0 || selectedNames.includes(imageName));

  for (const imageName of imageNames) {
    const sourcePath = path.join(sourceDirectory, `${imageName}.svg`);
    const outputPath = path.join(outputDirectory, `${imageName}.${format}`);
    const { size } = await sharp(sourcePath, { density: DENSITY_DPI })
      .resize(sizePx)
      .toFormat(format, options)
      .toFile(outputPath);
    console.log(`${outputPath}: ${size} bytes`);
  }
}

void Promise.all(IMAGE_SETS.map(imageSet => renderImageSet(imageSet, process.argv.slice(2))));
