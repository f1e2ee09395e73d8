/** As it is, since React Native's Blob cannot hold bytes. */
export function requestBody(content: string | Uint8Array): BodyInit {
  return content as BodyInit;
}
