/** The messages between the app and the renderer page. Both sides validate what they receive. */
import { z } from 'zod';

/** The most file bytes in one message. Encoding more would block the app for over a frame. */
export const MAX_READ_BYTES = 64 * 1024;
export const MAX_EDGE_PIXELS = 3072;

const countSchema = z.number().int().nonnegative();

const renderCommandSchema = z.object({
  type: z.literal('render'),
  /** Names the file in the page's own cache. The page cannot request a file by name. */
  fileKey: z.string(),
  /** A new value makes the page discard its open document. */
  documentId: countSchema,
  byteLength: countSchema,
  pageIndex: countSchema.min(1),
  region: z.object({
    x: z.number(),
    y: z.number(),
    width: z.number().positive(),
    height: z.number().positive(),
  }),
  maxEdgePixels: countSchema.min(1).max(MAX_EDGE_PIXELS),
});

export const appMessageSchema = z.discriminatedUnion('type', [
  renderCommandSchema,
  z.object({ type: z.literal('bytes'), readId: countSchema, base64: z.string() }),
]);

export const pageMessageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('read'),
    readId: countSchema,
    documentId: countSchema,
    offset: countSchema,
    length: countSchema.max(MAX_READ_BYTES),
    /** The bytes of the same range that follow, so that a range over budget fails at once. */
    remainingLength: countSchema,
  }),
  z.object({ type: z.literal('rendered'), jpegBase64: z.string().min(1) }),
  z.object({ type: z.literal('failed'), reason: z.string() }),
]);

export type RenderCommand = z.infer<typeof renderCommandSchema>;
export type AppMessage = z.infer<typeof appMessageSchema>;
export type PageMessage = z.infer<typeof pageMessageSchema>;
export type ReadMessage = Extract<PageMessage, { type: 'read' }>;

export interface ChannelListener {
  /** The page's script has run, so it can receive messages. */
  onLoad(): void;
  onMessage(text: string): void;
  /** The page failed to load, or its process ended. */
  onTerminate(reason: string): void;
}

/** A connection to one instance of the renderer page. */
export interface RendererChannel {
  send(text: string): void;
  /** Destroys the page. */
  close(): void;
}

/** Starts a new instance of the renderer page. Never calls `listener` synchronously. */
export type OpenChannel = (listener: ChannelListener) => RendererChannel;
