export const TEST_PIN = '2580';
export const TEST_PASSWORD = 'three stones';
export const TEST_BACKUP_PASSWORD = 'pebble on a boulder';
