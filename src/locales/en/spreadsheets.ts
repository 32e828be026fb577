export const spreadsheets = { title: "Spreadsheets" };
