// Renders appIcon.svg to the launcher icons and launch logos of both native projects.
import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const SVG_PATH = 'scripts/appIcon.svg';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/HiddenCameraFinder/Images.xcassets';

const SVG_SIZE_DP = 108;
const SVG_DPI = 72;
// The part of the SVG that Android's launcher shows; the other icons match it.
const VISIBLE_SIZE_DP = 72;
const LEGACY_ICON_SIZE_DP = 48;
// The size of Android's system splash icon, so the logo does not jump after it.
const LAUNCH_LOGO_SIZE_DP = 288;
const APP_STORE_ICON_SIZE_PX = 1024;

const androidScales = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

type Image = ReturnType<typeof sharp>;

const renderArtwork = (sizePx: number): Image =>
  sharp(SVG_PATH, {density: (SVG_DPI * sizePx) / SVG_SIZE_DP});

// App Store Connect rejects an icon with an alpha channel.
const renderSquareIcon = (sizePx: number): Image => {
  const artworkSizePx = (sizePx * SVG_SIZE_DP) / VISIBLE_SIZE_DP;
  const marginPx = (artworkSizePx - sizePx) / 2;
  return renderArtwork(artworkSizePx)
    .extract({left: marginPx, top: marginPx, width: sizePx, height: sizePx})
    .flatten({background: 'black'});
};

// Android 7 applies no mask of its own.
const renderRoundIcon = (sizePx: number): Image => {
  const circle = `<svg width="${sizePx}" height="${sizePx}"><circle cx="50%" cy="50%" r="50%"/></svg>`;
  return renderSquareIcon(sizePx).composite([
    {input: Buffer.from(circle), blend: 'dest-in'},
  ]);
};

const writePng = async (filePath: string, image: Image): Promise<void> => {
  await mkdir(path.dirname(filePath), {recursive: true});
  await image.png({compressionLevel: 9}).toFile(filePath);
};

const buildIcons = async (): Promise<void> => {
  for (const [density, scale] of Object.entries(androidScales)) {
    const directory = `${ANDROID_RESOURCES}/mipmap-${density}`;
    await writePng(
      `${directory}/ic_launcher.png`,
      renderRoundIcon(LEGACY_ICON_SIZE_DP * scale),
    );
    await writePng(
      `${directory}/ic_launcher_foreground.png`,
      renderArtwork(SVG_SIZE_DP * scale),
    );
  }
  await writePng(
    `${ANDROID_RESOURCES}/drawable-xxhdpi/launch_logo.png`,
    renderArtwork(LAUNCH_LOGO_SIZE_DP * androidScales.xxhdpi),
  );

  await writePng(
    `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    renderSquareIcon(APP_STORE_ICON_SIZE_PX),
  );
  for (const scale of [2, 3]) {
    await writePng(
      `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
      renderArtwork(LAUNCH_LOGO_SIZE_DP * scale),
    );
  }
};

buildIcons();
