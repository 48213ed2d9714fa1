#!/usr/bin/env bash
# Renders icon.svg into the Android and iOS projects. Needs rsvg-convert and ImageMagick.
set -euo pipefail
cd "$(dirname "$0")/.."

android_resources=android/app/src/main/res
ios_assets=ios/Cueline/Images.xcassets

# Arguments: the viewBox, the size in pixels, and a pattern of the ids to hide.
render_icon() {
  sed -E "s/viewBox=\"[^\"]*\"/viewBox=\"$1\"/; s/id=\"(${3:-none})\"/display=\"none\"/" branding/icon.svg |
    rsvg-convert --width "$2"
}

visible_area='18 18 72 72'
ball_area='34.5 28.5 45 45'

for entry in mdpi:48 hdpi:72 xhdpi:96 xxhdpi:144 xxxhdpi:192; do
  directory=$android_resources/mipmap-${entry%:*}
  size=${entry#*:}
  render_icon "$visible_area" "$size" >"$directory/ic_launcher.png"
  render_icon '0 0 108 108' $((size * 9 / 4)) background >"$directory/ic_launcher_foreground.png"
done
render_icon "$ball_area" 384 'background|cue' >$android_resources/drawable-xxxhdpi/launch_mark.png

# The App Store refuses an icon that has an alpha channel.
render_icon "$visible_area" 1024 | convert - -alpha off -strip $ios_assets/AppIcon.appiconset/icon.png
render_icon "$ball_area" 288 'background|cue' >$ios_assets/LaunchMark.imageset/mark@3x.png
