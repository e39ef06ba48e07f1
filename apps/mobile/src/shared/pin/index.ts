export { NewPinEntry } from './new-pin-entry';
export { PinEntry } from './pin-entry';
export { PinSheet } from './pin-sheet';
