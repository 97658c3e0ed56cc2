// The part of saxen that is in use. The package has no types.
declare module 'saxen' {
  export function decode(text: string): string;
  export class Parser {
    on(event: 'openTag', handle: (name: string, attributes: () => Record<string, string>) => void): this;
    on(event: 'closeTag' | 'text' | 'cdata', handle: (nameOrText: string) => void): this;
    write(xml: string): this;
    end(): void;
  }
}
