import {Platform, Share} from 'react-native';
import FileShare from 'react-native-share';

import type {ShareSheet} from '../types';

// Hermes implements both, but React Native's types do not declare them.
declare const TextEncoder: new () => {encode(text: string): Uint8Array};
declare function btoa(binaryText: string): string;

function encodeBase64(text: string): string {
  const bytes = new TextEncoder().encode(text);
  return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
}

export const shareSheet: ShareSheet = {
  async share({title, message, url}) {
    // Android ignores `url`.
    const content =
      url && Platform.OS === 'android'
        ? {title, message: `${message}\n${url}`}
        : {title, message, url};
    await Share.share(content, {dialogTitle: title, subject: title});
  },
  async shareFile({title, fileName, mimeType, text}) {
    await FileShare.open({
      title,
      url: `data:${mimeType};base64,${encodeBase64(text)}`,
      type: mimeType,
      // On Android the library appends the extension of `type`.
      filename:
        Platform.OS === 'android' ? fileName.replace(/\.\w+$/, '') : fileName,
      failOnCancel: false,
      useInternalStorage: true,
    });
  },
};
