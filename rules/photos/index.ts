export * from './inspect';
export * from './takenAt';
