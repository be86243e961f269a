#!/usr/bin/env bash
# Renders the app icons and launch images from assets/icon.svg. Requires rsvg-convert and ImageMagick.
set -euo pipefail
cd "$(dirname "$0")/.."

android_resources=android/app/src/main/res
ios_assets=ios/Shinzumi/Images.xcassets
temporary_directory=$(mktemp -d)
trap 'rm -r "$temporary_directory"' EXIT

# Usage: mask_icon SHAPE DRAW_PRIMITIVE
mask_icon() {
  convert "$temporary_directory/square.png" \( -size 1024x1024 xc:black -fill white -draw "$2" \) \
    -alpha off -compose CopyOpacity -composite "$temporary_directory/$1.png"
}

# Usage: write_icon SHAPE SIZE_PX OUTPUT_PATH
write_icon() {
  mkdir -p "$(dirname "$3")"
  convert "$temporary_directory/$1.png" -resize "$2x$2" -strip -depth 8 "$3"
}

echo '#background { display: none; }' >"$temporary_directory/foreground.css"
rsvg-convert --width 1536 --stylesheet "$temporary_directory/foreground.css" assets/icon.svg \
  >"$temporary_directory/foreground.png"
# The App Store rejects an icon with an alpha channel.
rsvg-convert --width 1536 assets/icon.svg |
  convert - -crop 1024x1024+256+256 +repage -alpha off "$temporary_directory/square.png"
mask_icon rounded 'roundrectangle 42,42 981,981 180,180'
mask_icon circle 'circle 511.5,511.5 511.5,1'

for entry in mdpi:160 hdpi:240 xhdpi:320 xxhdpi:480 xxxhdpi:640; do
  density=${entry%:*}
  dpi=${entry#*:}
  mipmap_directory="$android_resources/mipmap-$density"
  write_icon foreground $((108 * dpi / 160)) "$mipmap_directory/ic_launcher_foreground.png"
  write_icon rounded $((48 * dpi / 160)) "$mipmap_directory/ic_launcher.png"
  write_icon circle $((48 * dpi / 160)) "$mipmap_directory/ic_launcher_round.png"
  write_icon circle $((120 * dpi / 160)) "$android_resources/drawable-$density/launch_icon.png"
done

convert "$temporary_directory/square.png" -strip "PNG24:$ios_assets/AppIcon.appiconset/AppIcon.png"
write_icon circle 240 "$ios_assets/LaunchIcon.imageset/LaunchIcon@2x.png"
write_icon circle 360 "$ios_assets/LaunchIcon.imageset/LaunchIcon@3x.png"
