// A browser's own decoder knows every encoding.
export {};
