export { StickerPacks as default } from '@/components/stickers/StickerPacks';
