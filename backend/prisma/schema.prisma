// The tables are made by src/migrations, which also holds the partial indexes and the trigger.
// tests/schema.test.ts checks that the two agree.

generator client {
  provider = "prisma-client"
  output   = "../src/generated"
}

datasource db {
  provider = "postgresql"
}

/// One row. Devices know their server by this id, whatever its address.
model Server {
  id String @id @db.Uuid

  @@map("server")
}

model User {
  id                   String    @id @default(uuid()) @db.Uuid
  email                String    @unique
  passwordHash         String    @map("password_hash")
  disclaimerAcceptedAt DateTime  @map("disclaimer_accepted_at") @db.Timestamptz(3)
  createdAt            DateTime  @map("created_at") @db.Timestamptz(3)
  subscribed           Boolean   @default(false)
  subscribedUntil      DateTime? @map("subscribed_until") @db.Timestamptz(3)
  subscriptionSource   String    @default("none") @map("subscription_source")
  /// The `seq` of the newest record.
  counter              BigInt    @default(0)
  /// The mark of the newest write.
  mark                 String    @default("")
  recordCount          Int       @default(0) @map("record_count")
  profileCount         Int       @default(0) @map("profile_count")

  sessions       Session[]
  resetCodes     ResetCode[]
  records        Record[]
  marks          Mark[]
  files          File[]
  assistantCalls AssistantCall[]

  @@map("users")
}

/// All that remains of a deleted account, so that its devices can be told.
model DeletedUser {
  id String @id @db.Uuid

  @@map("deleted_users")
}

model Session {
  id         String   @id @db.Uuid
  userId     String   @map("user_id") @db.Uuid
  lastUsedAt DateTime @map("last_used_at") @db.Timestamptz(3)
  /// The refusal that its device gets. The row stays, so that a lost phone can still be erased later.
  endedAs    String?  @map("ended_as")
  user       User     @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@index([userId])
  @@map("sessions")
}

model ResetCode {
  userId    String   @map("user_id") @db.Uuid
  digest    String
  expiresAt DateTime @map("expires_at") @db.Timestamptz(3)
  tries     Int      @default(0)
  user      User     @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@id([userId, digest])
  @@map("reset_codes")
}

/// Guessing limits, shared by every instance. Emails and addresses appear only as keyed digests.
model Attempt {
  subject  String
  source   String
  count    Int
  resetsAt DateTime @map("resets_at") @db.Timestamptz(3)

  @@id([subject, source])
  @@map("attempts")
}

model Record {
  userId    String  @map("user_id") @db.Uuid
  id        String  @db.Uuid
  profileId String  @map("profile_id") @db.Uuid
  /// For a conflict, the record that it is about.
  aboutId   String? @map("about_id") @db.Uuid
  seq       BigInt
  kind      String
  /// The JSON that a pull sends. It is text because jsonb rejects NUL and lone surrogates.
  body      String
  user      User    @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@id([userId, id])
  @@map("records")
}

/// One for each write. A cursor with an unknown mark saw a write that a restore has undone.
model Mark {
  userId String @map("user_id") @db.Uuid
  mark   String
  user   User   @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@id([userId, mark])
  @@map("marks")
}

model File {
  userId     String    @map("user_id") @db.Uuid
  documentId String    @map("document_id") @db.Uuid
  profileId  String    @map("profile_id") @db.Uuid
  storageKey String    @map("storage_key") @db.Uuid
  mimeType   String    @map("mime_type")
  sizeBytes  Int       @map("size_bytes")
  sha256     String
  deletedAt  DateTime? @map("deleted_at") @db.Timestamptz(3)
  user       User      @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@id([userId, documentId])
  @@map("files")
}

/// Bytes that may be in storage and that no file row owns: an upload under way, or a file waiting to be removed.
model LooseFile {
  storageKey  String    @id @map("storage_key") @db.Uuid
  userId      String    @map("user_id") @db.Uuid
  /// Set for an upload, which is left alone until then.
  keptUntil DateTime? @map("kept_until") @db.Timestamptz(3)

  @@map("loose_files")
}

/// One for each message that counts towards the daily limit.
model AssistantCall {
  id     String   @id @default(uuid()) @db.Uuid
  userId String   @map("user_id") @db.Uuid
  at     DateTime @db.Timestamptz(3)
  user   User     @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@index([userId, at])
  @@map("assistant_calls")
}
