import { Directory, Paths } from 'expo-file-system';

/**
 * iOS hands over a copy inside the app's container: in Documents/Inbox from another app, and in
 * tmp/<bundle identifier>-Inbox from the picker. The path may start with "/private" or not.
 */
const INBOX_URI =
  /^file:\/\/.*\/Containers\/Data\/Application\/[^/]+\/(Documents\/Inbox|tmp\/[^/]+-Inbox)\/[^/]+$/;

/** True if the file is a copy that the app owns, and so may be moved. */
export function isInboxUri(uri: string): boolean {
  return INBOX_URI.test(uri);
}

/** Deletes the copies from other apps that were never imported. iOS purges only `tmp` itself. */
export async function clearInbox(urisToKeep: readonly string[]): Promise<void> {
  const inbox = new Directory(Paths.document, 'Inbox');
  if (!inbox.exists) return;
  const namesToKeep = urisToKeep.filter(isInboxUri).map((uri) => Paths.basename(uri).normalize());
  for (const entry of inbox.list()) {
    if (!namesToKeep.includes(entry.name.normalize())) entry.delete();
  }
}
