import { sql, type Generated, type Kysely } from 'kysely';
import type { Units } from '@/config/choices';
import type { ProductId } from '@/types/account';

export interface AccountTables {
  users: {
    id: Generated<string>;
    email: string;
    password_hash: string | null;
    email_proved_at: Date | null;
    units: Generated<Units>;
    created_at: Date;
  };
  sessions: {
    token_hash: string;
    user_id: string;
    opened_with: 'password' | 'link';
    created_at: Date;
  };
  sign_in_links: { code_hash: string; email: string; expires_at: Date };
  attempts: { key: string; count: number; resets_at: Date };
  subscriptions: {
    user_id: string;
    product: ProductId;
    provider: string;
    external_id: string;
    status: 'active' | 'past_due' | 'canceled';
    period_end: Date;
  };
  duo_invitations: { owner_id: string; email: string };
}

export async function createAccountTables(db: Kysely<unknown>): Promise<void> {
  const statements = [
    sql`create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      password_hash text,
      email_proved_at timestamptz,
      units text not null default 'metric',
      created_at timestamptz not null
    )`,
    sql`create table sessions (
      token_hash text primary key,
      user_id uuid not null references users on delete cascade,
      opened_with text not null,
      created_at timestamptz not null
    )`,
    sql`create index on sessions (user_id)`,
    sql`create table sign_in_links (
      code_hash text primary key,
      email text not null,
      expires_at timestamptz not null
    )`,
    sql`create index on sign_in_links (email)`,
    sql`create table attempts (
      key text primary key,
      count integer not null,
      resets_at timestamptz not null
    )`,
    sql`create table subscriptions (
      user_id uuid not null references users on delete cascade,
      product text not null,
      provider text not null,
      external_id text not null,
      status text not null,
      period_end timestamptz not null,
      primary key (user_id, product),
      unique (provider, external_id)
    )`,
    sql`create table duo_invitations (
      owner_id uuid primary key references users on delete cascade,
      email text not null
    )`,
    sql`create index on duo_invitations (email)`,
  ];
  for (const statement of statements) await statement.execute(db);
}
