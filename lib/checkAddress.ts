/** The address of the server's verification page, as a person would type it. */
export function getCheckAddress(apiUrl: string): string {
  return `${apiUrl.replace(/^https?:\/\/|\/$/g, '')}/check`;
}
