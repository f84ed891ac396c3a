export * from '../../core/wording/timeWords';
