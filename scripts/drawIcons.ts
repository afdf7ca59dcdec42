import { readFile, writeFile } from 'node:fs/promises';
import sharp from 'sharp';

const IOS_IMAGES = 'ios/Sikka/Images.xcassets';
const LAUNCH_POINTS = 160;

// Android composes its launcher, launch screen and notification icons from this one drawable.
const androidMark = (outline: string) => `<!-- Drawn from assets/icon.svg by "npm run icons". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="768"
    android:viewportHeight="768">
    <group android:translateX="-128" android:translateY="-128">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="${outline}" />
    </group>
</vector>
`;

async function drawIcons() {
  const icon = await readFile('assets/icon.svg');
  const outline = / d="([^"]+)"/.exec(icon.toString())?.[1];
  if (!outline) {
    throw new Error('assets/icon.svg must draw its mark as one path');
  }
  await writeFile('android/app/src/main/res/drawable/mark.xml', androidMark(outline));

  // The App Store refuses an icon that has an alpha channel.
  const drawForIos = (pixels: number, file: string) =>
    sharp(icon).resize(pixels).removeAlpha().toFile(`${IOS_IMAGES}/${file}`);
  await drawForIos(1024, 'AppIcon.appiconset/icon.png');
  for (const scale of [2, 3]) {
    await drawForIos(LAUNCH_POINTS * scale, `LaunchMark.imageset/mark@${scale}x.png`);
  }
}

void drawIcons();
