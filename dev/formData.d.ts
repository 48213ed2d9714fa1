// src is also checked against the DOM library here, whose FormData lacks React Native's file parts.
interface FormData {
  append(name: string, value: import('@/services').PickedPhoto['file']): void;
}
