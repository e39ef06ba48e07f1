import type { DeviceContact } from '@/services';
import type { Schemas } from '@/shared/api';

type Entry = Schemas['AddressBookEntryRequest'];

const BATCH_SIZE = 500;
const MAX_NAME_LENGTH = 80;
const MAX_PHONE_LENGTH = 40;

// Control characters and unpaired surrogates would make the server refuse the whole batch.
const removeUnsendableCharacters = (text: string) => text.replace(/[\p{Cc}\p{Cs}]/gu, '');

/** Returns one entry for each distinct number. An empty address book gives one empty batch. */
export function splitIntoBatches(contacts: DeviceContact[]): Entry[][] {
  const entriesByPhone = new Map<string, Entry>();
  for (const contact of contacts) {
    const name = [...removeUnsendableCharacters(contact.name)].slice(0, MAX_NAME_LENGTH).join('');
    for (const phone of contact.phoneNumbers.map(removeUnsendableCharacters)) {
      if (phone.length <= MAX_PHONE_LENGTH) entriesByPhone.set(phone, { name, phone });
    }
  }

  const entries = [...entriesByPhone.values()];
  const batchCount = Math.max(Math.ceil(entries.length / BATCH_SIZE), 1);
  return Array.from({ length: batchCount }, (_, index) => entries.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE));
}
