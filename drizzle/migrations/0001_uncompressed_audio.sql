-- Stored uncompressed, a slice of audio can be read without reading the whole.
ALTER TABLE "story_audio" ALTER COLUMN "mp3" SET STORAGE EXTERNAL;
