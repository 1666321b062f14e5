// All that needs gesture-handler and reanimated, as one chunk. Were there two, Metro would put the
// libraries in a common chunk, which the browser build loads at launch.
export { StickerWorkspace } from '@/components/stickers/StickerWorkspace';
export { SwipeDeck } from './SwipeDeck';
export { SwipePages } from './SwipePages';
