export * from '@gut-diary/core/text/format';
