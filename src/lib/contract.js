// The app's one import of the dependency-free code that it shares with the server.
export * from '../../server/src/contract/arcade-reward';
export * from '../../server/src/contract/custom-pack-price';
export * from '../../server/src/contract/digit-counts';
export * from '../../server/src/contract/digits';
export * from '../../server/src/contract/format';
export * from '../../server/src/contract/gem-grid';
export * from '../../server/src/contract/links';
export * from '../../server/src/contract/media-categories';
export * from '../../server/src/contract/myanmar-month';
export * from '../../server/src/contract/myanmar-time';
export * from '../../server/src/contract/number-pattern';
export * from '../../server/src/contract/opening-hours';
export * from '../../server/src/contract/search-text';
export * from '../../server/src/contract/wallet-pin';
