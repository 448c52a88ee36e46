declare module '*.svg' {
  const Picture: import('@/components/common/Glyph').Drawing;
  export default Picture;
}
