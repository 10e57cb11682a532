export * from './accounts.js';
export * from './affiliates.js';
export * from './audit.js';
export * from './enums.js';
export * from './filing.js';
export * from './members.js';
export * from './submissions.js';
