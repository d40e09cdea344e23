declare module '*.css';

declare module '*.bin' {
  const asset: number;
  export default asset;
}

declare module '*.jpg' {
  export { default } from '*.bin';
}

declare module '*.png' {
  export { default } from '*.bin';
}

declare module '*.ttf' {
  export { default } from '*.bin';
}

declare module '*.webp' {
  export { default } from '*.bin';
}
