/** FlashList's `overrideProps`; by default it mounts two rows per layout pass. */
export const MOUNT_WHOLE_SCREEN = { initialDrawBatchSize: 20 };
