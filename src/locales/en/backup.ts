export const backup = { title: "Backup and restore" };
