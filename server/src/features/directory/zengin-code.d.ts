declare module 'zengin-code' {
  export interface ZenginEntry {
    code: string;
    name: string;
    hira: string;
    roma: string;
  }
  const banksByCode: Record<string, ZenginEntry & { branches: Record<string, ZenginEntry> }>;
  export default banksByCode;
}
