"""Create the tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "identity_images",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_identity_images")),
    )
    op.create_table(
        "one_time_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("destination", sa.Text(), nullable=False),
        sa.Column("ip_address", sa.Text(), nullable=False),
        sa.Column("code_digest", sa.Text(), nullable=False),
        sa.Column("failure_count", sa.BigInteger(), nullable=False),
        sa.Column("is_used", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_one_time_codes")),
    )
    op.create_index(op.f("ix_one_time_codes_created_at"), "one_time_codes", ["created_at"], unique=False)
    op.create_index(
        op.f("ix_one_time_codes_ip_address_created_at"), "one_time_codes", ["ip_address", "created_at"], unique=False
    )
    op.create_index(
        op.f("ix_one_time_codes_subject_created_at"), "one_time_codes", ["subject", "created_at"], unique=False
    )
    op.create_table(
        "operator_sign_in_attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("email_digest", sa.Text(), nullable=False),
        sa.Column("ip_address", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_operator_sign_in_attempts")),
    )
    op.create_index(
        op.f("ix_operator_sign_in_attempts_email_digest"), "operator_sign_in_attempts", ["email_digest"], unique=False
    )
    op.create_index(
        op.f("ix_operator_sign_in_attempts_ip_address"), "operator_sign_in_attempts", ["ip_address"], unique=False
    )
    op.create_table(
        "operators",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "role", sa.Enum("agent", "administrator", name="operatorrole", native_enum=False, length=40), nullable=False
        ),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("totp_salt", sa.Text(), nullable=False),
        sa.Column("last_totp_step", sa.BigInteger(), nullable=False),
        sa.Column("session_token", sa.Text(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_operators")),
        sa.UniqueConstraint("email", name=op.f("uq_operators_email")),
        sa.UniqueConstraint("session_token", name=op.f("uq_operators_session_token")),
    )
    op.create_table(
        "outbox_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "channel", sa.Enum("sms", "mail", name="messagechannel", native_enum=False, length=40), nullable=False
        ),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("attachment_filename", sa.Text(), nullable=False),
        sa.Column("attachment_content_type", sa.Text(), nullable=False),
        sa.Column("attachment_content", sa.LargeBinary(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("pending", "sent", "failed", name="messagestatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_messages")),
    )
    op.create_index(op.f("ix_outbox_messages_created_at"), "outbox_messages", ["created_at"], unique=False)
    op.create_index(
        op.f("ix_outbox_messages_next_attempt_at"),
        "outbox_messages",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        op.f("ix_outbox_messages_recipient_kind_created_at"),
        "outbox_messages",
        ["recipient", "kind", "created_at"],
        unique=False,
    )
    op.create_table(
        "pix_reconciliation_checkpoints",
        sa.Column("id", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column("listed_until", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pix_reconciliation_checkpoints")),
    )
    op.create_table(
        "savings_yields",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("monthly_rate", sa.Numeric(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_savings_yields")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("folded_name", sa.Text(), sa.Computed("fold_text(name)", persisted=True), nullable=False),
        sa.Column("cpf", sa.Text(), nullable=False),
        sa.Column("birth_date", sa.Date(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("is_phone_attached", sa.Boolean(), nullable=False),
        sa.Column("address", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("language", sa.Enum("pt-BR", "en", name="language", native_enum=False, length=40), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending_review",
                "approved",
                "rejected",
                "blocked",
                "closed",
                name="userstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("block_reason", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
    )
    op.create_index(
        op.f("ix_users_cpf"),
        "users",
        ["cpf"],
        unique=True,
        postgresql_where=sa.text("status IN ('approved', 'blocked')"),
    )
    op.create_index(op.f("ix_users_created_at_id"), "users", ["created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_users_folded_name_cpf_phone"),
        "users",
        ["folded_name", "cpf", "phone"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"folded_name": "gin_trgm_ops", "cpf": "gin_trgm_ops", "phone": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_users_phone"), "users", ["phone"], unique=True, postgresql_where=sa.text("is_phone_attached")
    )
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("parent_account_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "main",
                "salary",
                "personal",
                "goal",
                "family",
                "escrow",
                "merchant",
                "system",
                name="accountkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("balance_cents", sa.BigInteger(), nullable=False),
        sa.Column("held_cents", sa.BigInteger(), nullable=False),
        sa.Column("goal_cents", sa.BigInteger(), nullable=True),
        sa.Column("goal_date", sa.Date(), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "0 <= held_cents AND held_cents <= balance_cents", name=op.f("ck_accounts_held_within_balance")
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_accounts_owner_id")),
        sa.ForeignKeyConstraint(["parent_account_id"], ["accounts.id"], name=op.f("fk_accounts_parent_account_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
    )
    op.create_index(op.f("ix_accounts_owner_id"), "accounts", ["owner_id"], unique=False)
    op.create_index(
        op.f("ix_accounts_owner_id_kind"),
        "accounts",
        ["owner_id", "kind"],
        unique=True,
        postgresql_where=sa.text("kind IN ('main', 'salary')"),
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=True),
        sa.Column(
            "action",
            sa.Enum(
                "operator_created",
                "operator_credentials_reset",
                "operator_deactivated",
                "operator_signed_in",
                "document_viewed",
                "registration_approved",
                "registration_rejected",
                "recovery_approved",
                "recovery_rejected",
                "phone_detached",
                "user_viewed",
                "user_blocked",
                "user_unblocked",
                "chat_thread_resolved",
                "cash_dispute_opened",
                "transfer_queried",
                "transfer_resolved",
                "merchant_created",
                "merchant_updated",
                "merchant_accredited",
                "merchant_suspended",
                "merchant_payment_refunded",
                "savings_yield_changed",
                name="auditaction",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["operator_id"], ["operators.id"], name=op.f("fk_audit_entries_operator_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_action_created_at_id"), "audit_entries", ["action", "created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_audit_entries_created_at_id"), "audit_entries", ["created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_audit_entries_operator_id_created_at_id"),
        "audit_entries",
        ["operator_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_audit_entries_subject_id"), "audit_entries", ["subject_id"], unique=False)
    op.create_table(
        "bill_quotes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("bill_id", sa.Text(), nullable=False),
        sa.Column("barcode", sa.Text(), nullable=False),
        sa.Column("payee_name", sa.Text(), nullable=False),
        sa.Column("payee_tax_id", sa.Text(), nullable=True),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("amount_cents", sa.BigInteger(), nullable=True),
        sa.Column("fine_cents", sa.BigInteger(), nullable=False),
        sa.Column("interest_cents", sa.BigInteger(), nullable=False),
        sa.Column("discount_cents", sa.BigInteger(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_bill_quotes_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bill_quotes")),
    )
    op.create_index(op.f("ix_bill_quotes_expires_at"), "bill_quotes", ["expires_at"], unique=False)
    op.create_table(
        "contact_syncs",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("synced_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_contact_syncs_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_contact_syncs")),
    )
    op.create_table(
        "contacts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("contact_user_id", sa.Uuid(), nullable=False),
        sa.Column("paid_name", sa.Text(), nullable=True),
        sa.Column("address_book_name", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("sync_id", sa.Uuid(), nullable=True),
        sa.Column(
            "display_name",
            sa.Text(),
            sa.Computed("coalesce(address_book_name, paid_name)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "sort_name",
            sa.Text(),
            sa.Computed(
                "lower(regexp_replace(NORMALIZE(coalesce(address_book_name, paid_name), NFD), '[\\u0300-\\u036f]', '', 'g'))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["contact_user_id"], ["users.id"], name=op.f("fk_contacts_contact_user_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_contacts_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contacts")),
        sa.UniqueConstraint("owner_id", "contact_user_id", name=op.f("uq_contacts_owner_id_contact_user_id")),
    )
    op.create_index(op.f("ix_contacts_contact_user_id"), "contacts", ["contact_user_id"], unique=False)
    op.create_index(
        op.f("ix_contacts_owner_id_sort_name_id"), "contacts", ["owner_id", "sort_name", "id"], unique=False
    )
    op.create_table(
        "device_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_device_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device_sessions")),
    )
    op.create_index(op.f("ix_device_sessions_user_id"), "device_sessions", ["user_id"], unique=False)
    op.create_table(
        "idempotency_records",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=True),
        sa.Column("resource_id", sa.Uuid(), nullable=True),
        sa.Column("partner_transfer_id", sa.Uuid(), nullable=True),
        sa.Column("refusal", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_idempotency_records_user_id")),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_idempotency_records")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("message_values", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.Column(
            "subject_type",
            sa.Enum(
                "transaction",
                "account",
                "money_request",
                "card",
                "support_request",
                "support_share",
                "chat_thread",
                "withdrawal_code",
                "devices",
                "profile",
                "limits",
                name="subjecttype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_created_at"), "notifications", ["created_at"], unique=False)
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"), "notifications", ["user_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "phone_verifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("token_digest", sa.Text(), nullable=False),
        sa.Column(
            "used_for",
            sa.Enum("sign_in", "registration", "recovery", name="verificationuse", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("registered_user_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["registered_user_id"], ["users.id"], name=op.f("fk_phone_verifications_registered_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_phone_verifications")),
        sa.UniqueConstraint("token_digest", name=op.f("uq_phone_verifications_token_digest")),
    )
    op.create_index(op.f("ix_phone_verifications_created_at"), "phone_verifications", ["created_at"], unique=False)
    op.create_table(
        "pin_credentials",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("pin_hash", sa.Text(), nullable=False),
        sa.Column("failure_count", sa.BigInteger(), nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_pin_credentials_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_pin_credentials")),
    )
    op.create_table(
        "pix_keys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("cpf", "cnpj", "phone", "email", "evp", name="pixkeytype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("value", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "registering",
                "active",
                "rejected",
                "deleting",
                "deleted",
                name="pixkeystatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("txid", sa.Text(), nullable=False),
        sa.Column("is_chosen_as_default", sa.Boolean(), nullable=False),
        sa.Column("rejection_reason", sa.Text(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_pix_keys_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pix_keys")),
        sa.UniqueConstraint("txid", name=op.f("uq_pix_keys_txid")),
    )
    op.create_index(
        "ix_pix_keys_active_value", "pix_keys", ["value"], unique=True, postgresql_where=sa.text("status = 'active'")
    )
    op.create_index(
        "ix_pix_keys_unsynchronized",
        "pix_keys",
        ["id"],
        unique=False,
        postgresql_where=sa.text("status IN ('registering', 'deleting')"),
    )
    op.create_index(op.f("ix_pix_keys_user_id"), "pix_keys", ["user_id"], unique=False)
    op.create_index(op.f("ix_pix_keys_value"), "pix_keys", ["value"], unique=False)
    op.create_table(
        "recovery_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("pin_hash", sa.Text(), nullable=False),
        sa.Column("language", sa.Enum("pt-BR", "en", name="language", native_enum=False, length=40), nullable=False),
        sa.Column("cpf", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("document_photo_id", sa.Uuid(), nullable=False),
        sa.Column("selfie_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "approved", "rejected", "withdrawn", name="reviewstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["document_photo_id"], ["identity_images.id"], name=op.f("fk_recovery_requests_document_photo_id")
        ),
        sa.ForeignKeyConstraint(["selfie_id"], ["identity_images.id"], name=op.f("fk_recovery_requests_selfie_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_recovery_requests_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recovery_requests")),
    )
    op.create_index(
        op.f("ix_recovery_requests_status_created_at_id"),
        "recovery_requests",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_recovery_requests_user_id"), "recovery_requests", ["user_id"], unique=False)
    op.create_table(
        "registrations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("birth_date", sa.Date(), nullable=False),
        sa.Column("address", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.Column("cpf", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("document_photo_id", sa.Uuid(), nullable=False),
        sa.Column("selfie_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "approved", "rejected", "withdrawn", name="reviewstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["document_photo_id"], ["identity_images.id"], name=op.f("fk_registrations_document_photo_id")
        ),
        sa.ForeignKeyConstraint(["selfie_id"], ["identity_images.id"], name=op.f("fk_registrations_selfie_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_registrations_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_registrations")),
    )
    op.create_index(
        op.f("ix_registrations_status_created_at_id"), "registrations", ["status", "created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_registrations_user_id"), "registrations", ["user_id"], unique=False)
    op.create_table(
        "transfer_limits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("period", sa.Enum("day", "night", name="limitperiod", native_enum=False, length=40), nullable=False),
        sa.Column("limit_cents", sa.BigInteger(), nullable=False),
        sa.Column("pending_limit_cents", sa.BigInteger(), nullable=True),
        sa.Column("pending_effective_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_transfer_limits_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_transfer_limits")),
        sa.UniqueConstraint("user_id", "period", name=op.f("uq_transfer_limits_user_id_period")),
    )
    op.create_index(
        op.f("ix_transfer_limits_pending_effective_at"),
        "transfer_limits",
        ["pending_effective_at"],
        unique=False,
        postgresql_where=sa.text("pending_effective_at IS NOT NULL"),
    )
    op.create_table(
        "cards",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind", sa.Enum("virtual", "physical", name="cardkind", native_enum=False, length=40), nullable=False
        ),
        sa.Column(
            "status",
            sa.Enum(
                "requested", "shipped", "active", "frozen", "cancelled", name="cardstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("holder_name", sa.Text(), nullable=False),
        sa.Column("monthly_limit_cents", sa.BigInteger(), nullable=True),
        sa.Column("issuer_reference", sa.Text(), nullable=True),
        sa.Column("last4", sa.Text(), nullable=True),
        sa.Column("needs_issuer_sync", sa.Boolean(), nullable=False),
        sa.Column("delivery_address", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("tracking_code", sa.Text(), nullable=True),
        sa.Column("shipped_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("activated_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["account_id"], ["accounts.id"], name=op.f("fk_cards_account_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_cards_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cards")),
        sa.UniqueConstraint("issuer_reference", name=op.f("uq_cards_issuer_reference")),
    )
    op.create_index(op.f("ix_cards_owner_id"), "cards", ["owner_id"], unique=False)
    op.create_index("ix_cards_unsynced", "cards", ["id"], unique=False, postgresql_where=sa.text("needs_issuer_sync"))
    op.create_table(
        "ledger_transfers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("source_account_id", sa.Uuid(), nullable=False),
        sa.Column("destination_account_id", sa.Uuid(), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "completed", "failed", name="transferstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("original_transfer_id", sa.Uuid(), nullable=True),
        sa.Column("closed_account_id", sa.Uuid(), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("amount_cents > 0", name=op.f("ck_ledger_transfers_positive_amount")),
        sa.CheckConstraint(
            "source_account_id <> destination_account_id", name=op.f("ck_ledger_transfers_distinct_accounts")
        ),
        sa.ForeignKeyConstraint(
            ["closed_account_id"], ["accounts.id"], name=op.f("fk_ledger_transfers_closed_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["destination_account_id"], ["accounts.id"], name=op.f("fk_ledger_transfers_destination_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["original_transfer_id"], ["ledger_transfers.id"], name=op.f("fk_ledger_transfers_original_transfer_id")
        ),
        sa.ForeignKeyConstraint(
            ["source_account_id"], ["accounts.id"], name=op.f("fk_ledger_transfers_source_account_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_transfers")),
    )
    op.create_index(
        op.f("ix_ledger_transfers_destination_account_id"), "ledger_transfers", ["destination_account_id"], unique=False
    )
    op.create_index(
        op.f("ix_ledger_transfers_original_transfer_id"),
        "ledger_transfers",
        ["original_transfer_id"],
        unique=False,
        postgresql_where=sa.text("original_transfer_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_ledger_transfers_source_account_id"), "ledger_transfers", ["source_account_id"], unique=False
    )
    op.create_table(
        "merchants",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("sort_name", sa.Text(), nullable=False),
        sa.Column("cnpj", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "restaurant",
                "grocery",
                "health",
                "beauty",
                "services",
                "transport",
                "retail",
                "education",
                "pets",
                "leisure",
                name="merchantcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column(
            "folded_description",
            sa.Text(),
            sa.Computed("fold_text(name || ' ' || address || ' ' || city)", persisted=True),
            nullable=False,
        ),
        sa.Column("pix_key", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "accredited", "suspended", name="merchantstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("suspension_reason", sa.Text(), nullable=True),
        sa.Column("next_payout_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["account_id"], ["accounts.id"], name=op.f("fk_merchants_account_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_merchants")),
        sa.UniqueConstraint("cnpj", name=op.f("uq_merchants_cnpj")),
        sa.UniqueConstraint("code", name=op.f("uq_merchants_code")),
    )
    op.create_index(
        op.f("ix_merchants_category_sort_name_id"), "merchants", ["category", "sort_name", "id"], unique=False
    )
    op.create_index(
        op.f("ix_merchants_folded_description"),
        "merchants",
        ["folded_description"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"folded_description": "gin_trgm_ops"},
    )
    op.create_index(op.f("ix_merchants_next_payout_at"), "merchants", ["next_payout_at"], unique=False)
    op.create_index(op.f("ix_merchants_sort_name_id"), "merchants", ["sort_name", "id"], unique=False)
    op.create_index(op.f("ix_merchants_status"), "merchants", ["status"], unique=False)
    op.create_table(
        "pix_charges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key_id", sa.Uuid(), nullable=False),
        sa.Column("txid", sa.Text(), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=True),
        sa.Column("description", sa.Text(), nullable=True),
        sa.Column("br_code", sa.Text(), nullable=False),
        sa.Column("location", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("payment_count", sa.BigInteger(), nullable=False),
        sa.Column("received_cents", sa.BigInteger(), nullable=False),
        sa.Column("is_removal_due", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["key_id"], ["pix_keys.id"], name=op.f("fk_pix_charges_key_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_pix_charges_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pix_charges")),
        sa.UniqueConstraint("location", name=op.f("uq_pix_charges_location")),
        sa.UniqueConstraint("txid", name=op.f("uq_pix_charges_txid")),
    )
    op.create_index(
        "ix_pix_charges_removal_due", "pix_charges", ["id"], unique=False, postgresql_where=sa.text("is_removal_due")
    )
    op.create_index(
        "ix_pix_charges_unsettled",
        "pix_charges",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("paid_at IS NULL AND cancelled_at IS NULL"),
    )
    op.create_index(
        op.f("ix_pix_charges_user_id_created_at_id"), "pix_charges", ["user_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "salary_accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=True),
        sa.Column("is_automatic_transfer_enabled", sa.Boolean(), nullable=False),
        sa.Column("bank_name", sa.Text(), nullable=True),
        sa.Column("bank_code", sa.Text(), nullable=True),
        sa.Column("branch", sa.Text(), nullable=True),
        sa.Column("number", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["account_id"], ["accounts.id"], name=op.f("fk_salary_accounts_account_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_salary_accounts_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_salary_accounts")),
        sa.UniqueConstraint("user_id", name=op.f("uq_salary_accounts_user_id")),
    )
    op.create_index(
        "ix_salary_accounts_unopened",
        "salary_accounts",
        ["id"],
        unique=False,
        postgresql_where=sa.text("number IS NULL"),
    )
    op.create_table(
        "support_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("requester_id", sa.Uuid(), nullable=False),
        sa.Column("escrow_account_id", sa.Uuid(), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("funded_cents", sa.BigInteger(), nullable=False),
        sa.Column(
            "remaining_cents",
            sa.BigInteger(),
            sa.Computed("amount_cents - funded_cents", persisted=True),
            nullable=False,
        ),
        sa.Column("installment_count", sa.BigInteger(), nullable=False),
        sa.Column("monthly_rate", sa.Numeric(), nullable=False),
        sa.Column("purpose", sa.Text(), nullable=False),
        sa.Column("allows_salary_debit", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "funded",
                "active",
                "late",
                "repaid",
                "cancelled",
                name="supportrequeststatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_late_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "0 <= funded_cents AND funded_cents <= amount_cents", name=op.f("ck_support_requests_funded_within_amount")
        ),
        sa.ForeignKeyConstraint(
            ["escrow_account_id"], ["accounts.id"], name=op.f("fk_support_requests_escrow_account_id")
        ),
        sa.ForeignKeyConstraint(["requester_id"], ["users.id"], name=op.f("fk_support_requests_requester_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_support_requests")),
    )
    op.create_index(
        op.f("ix_support_requests_expires_at_id"),
        "support_requests",
        ["expires_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(
        op.f("ix_support_requests_monthly_rate_id"),
        "support_requests",
        ["monthly_rate", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(
        op.f("ix_support_requests_remaining_cents_id"),
        "support_requests",
        ["remaining_cents", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(op.f("ix_support_requests_requester_id"), "support_requests", ["requester_id"], unique=False)
    op.create_index(
        "ix_support_requests_running",
        "support_requests",
        ["requester_id"],
        unique=True,
        postgresql_where=sa.text("status NOT IN ('repaid', 'cancelled')"),
    )
    op.create_table(
        "favorite_merchants",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("merchant_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["merchant_id"], ["merchants.id"], name=op.f("fk_favorite_merchants_merchant_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_favorite_merchants_user_id")),
        sa.PrimaryKeyConstraint("user_id", "merchant_id", name=op.f("pk_favorite_merchants")),
    )
    op.create_table(
        "installments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.BigInteger(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("principal_cents", sa.BigInteger(), nullable=False),
        sa.Column("opening_balance_cents", sa.BigInteger(), nullable=False),
        sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("debit_failed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("late_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["request_id"], ["support_requests.id"], name=op.f("fk_installments_request_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_installments")),
        sa.UniqueConstraint("request_id", "number", name=op.f("uq_installments_request_id_number")),
    )
    op.create_index(
        op.f("ix_installments_due_date"),
        "installments",
        ["due_date"],
        unique=False,
        postgresql_where=sa.text("paid_at IS NULL"),
    )
    op.create_index(
        "ix_installments_late",
        "installments",
        ["id"],
        unique=False,
        postgresql_where=sa.text("late_at IS NOT NULL AND paid_at IS NULL"),
    )
    op.create_table(
        "pix_received_refunds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("return_id", sa.Text(), nullable=False),
        sa.Column("original_transfer_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["original_transfer_id"], ["ledger_transfers.id"], name=op.f("fk_pix_received_refunds_original_transfer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pix_received_refunds")),
        sa.UniqueConstraint("return_id", name=op.f("uq_pix_received_refunds_return_id")),
    )
    op.create_table(
        "salary_deposits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("event_id", sa.Text(), nullable=False),
        sa.Column("salary_account_id", sa.Uuid(), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["salary_account_id"], ["salary_accounts.id"], name=op.f("fk_salary_deposits_salary_account_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_salary_deposits")),
        sa.UniqueConstraint("event_id", name=op.f("uq_salary_deposits_event_id")),
    )
    op.create_table(
        "support_shares",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("supporter_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("transfer_id", sa.Uuid(), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("returned_cents", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["account_id"], ["accounts.id"], name=op.f("fk_support_shares_account_id")),
        sa.ForeignKeyConstraint(["request_id"], ["support_requests.id"], name=op.f("fk_support_shares_request_id")),
        sa.ForeignKeyConstraint(["supporter_id"], ["users.id"], name=op.f("fk_support_shares_supporter_id")),
        sa.ForeignKeyConstraint(["transfer_id"], ["ledger_transfers.id"], name=op.f("fk_support_shares_transfer_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_support_shares")),
    )
    op.create_index(op.f("ix_support_shares_request_id"), "support_shares", ["request_id"], unique=False)
    op.create_index(
        op.f("ix_support_shares_supporter_id_created_at_id"),
        "support_shares",
        ["supporter_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "transactions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("transfer_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "pix_in",
                "pix_out",
                "p2p_in",
                "p2p_out",
                "bill",
                "withdrawal",
                "card",
                "merchant",
                "support_out",
                "support_in",
                "repayment",
                "internal",
                "salary_in",
                "refund",
                name="transactiontype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("direction", sa.Enum("in", "out", name="direction", native_enum=False, length=40), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("fee_cents", sa.BigInteger(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "completed", "failed", "reversed", name="transactionstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("counterparty", sa.Text(), nullable=False),
        sa.Column("counterparty_tax_id", sa.Text(), nullable=True),
        sa.Column("counterparty_institution", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("external_ref", sa.Text(), nullable=True),
        sa.Column("details", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.Column("receipt_code", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["account_id"], ["accounts.id"], name=op.f("fk_transactions_account_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_transactions_owner_id")),
        sa.ForeignKeyConstraint(["transfer_id"], ["ledger_transfers.id"], name=op.f("fk_transactions_transfer_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_transactions")),
        sa.UniqueConstraint("receipt_code", name=op.f("uq_transactions_receipt_code")),
    )
    op.create_index(
        op.f("ix_transactions_account_id_created_at_id"),
        "transactions",
        ["account_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_transactions_owner_id_created_at_id"), "transactions", ["owner_id", "created_at", "id"], unique=False
    )
    op.create_index(
        "ix_transactions_pending",
        "transactions",
        ["owner_id"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(op.f("ix_transactions_transfer_id"), "transactions", ["transfer_id"], unique=False)
    op.create_table(
        "bill_payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("bill_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("transfer_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "completed", "failed", name="paymentstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["transaction_id"], ["transactions.id"], name=op.f("fk_bill_payments_transaction_id")),
        sa.ForeignKeyConstraint(["transfer_id"], ["ledger_transfers.id"], name=op.f("fk_bill_payments_transfer_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_bill_payments_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bill_payments")),
        sa.UniqueConstraint("transfer_id", name=op.f("uq_bill_payments_transfer_id")),
    )
    op.create_index(
        op.f("ix_bill_payments_bill_id"),
        "bill_payments",
        ["bill_id"],
        unique=True,
        postgresql_where=sa.text("status <> 'failed'"),
    )
    op.create_table(
        "card_purchases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("card_id", sa.Uuid(), nullable=False),
        sa.Column("issuer_purchase_id", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "authorized",
                "declined",
                "settled",
                "reversed",
                "expired",
                "unannounced",
                name="purchasestatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "decline_reason",
            sa.Enum(
                "card_frozen",
                "card_inactive",
                "user_blocked",
                "limit_exceeded",
                "insufficient_funds",
                "already_reversed",
                name="declinereason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("merchant_name", sa.Text(), nullable=False),
        sa.Column("merchant_category_code", sa.Text(), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("iof_cents", sa.BigInteger(), nullable=False),
        sa.Column("iof_rate", sa.Numeric(), nullable=True),
        sa.Column("original_currency", sa.Text(), nullable=True),
        sa.Column("original_amount", sa.Numeric(), nullable=True),
        sa.Column("refunded_cents", sa.BigInteger(), nullable=False),
        sa.Column("shortfall_cents", sa.BigInteger(), nullable=False),
        sa.Column("transfer_id", sa.Uuid(), nullable=True),
        sa.Column("transaction_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint("shortfall_cents >= 0", name=op.f("ck_card_purchases_nonnegative_shortfall")),
        sa.ForeignKeyConstraint(["card_id"], ["cards.id"], name=op.f("fk_card_purchases_card_id")),
        sa.ForeignKeyConstraint(["transaction_id"], ["transactions.id"], name=op.f("fk_card_purchases_transaction_id")),
        sa.ForeignKeyConstraint(["transfer_id"], ["ledger_transfers.id"], name=op.f("fk_card_purchases_transfer_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_card_purchases")),
        sa.UniqueConstraint("card_id", "issuer_purchase_id", name=op.f("uq_card_purchases_card_id_issuer_purchase_id")),
    )
    op.create_index(
        "ix_card_purchases_authorized",
        "card_purchases",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("status = 'authorized'"),
    )
    op.create_index(
        op.f("ix_card_purchases_card_id_created_at_id"), "card_purchases", ["card_id", "created_at", "id"], unique=False
    )
    op.create_index(
        "ix_card_purchases_shortfall",
        "card_purchases",
        ["card_id"],
        unique=False,
        postgresql_where=sa.text("shortfall_cents > 0"),
    )
    op.create_table(
        "chat_threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "subject",
            sa.Enum(
                "transaction",
                "cash_not_dispensed",
                "registration",
                "blocked_account",
                "pix",
                "withdrawal",
                "card",
                "peer_support",
                "security",
                "other",
                name="chatsubject",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "status", sa.Enum("open", "resolved", name="chatthreadstatus", native_enum=False, length=40), nullable=False
        ),
        sa.Column("transaction_id", sa.Uuid(), nullable=True),
        sa.Column("waiting_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("unread_count", sa.BigInteger(), nullable=False),
        sa.Column("last_sequence_number", sa.BigInteger(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "last_message_sender",
            sa.Enum("user", "agent", name="chatsender", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("last_message_text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["transaction_id"], ["transactions.id"], name=op.f("fk_chat_threads_transaction_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_chat_threads_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_threads")),
    )
    op.create_index(
        op.f("ix_chat_threads_status_last_message_at_id"),
        "chat_threads",
        ["status", "last_message_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_chat_threads_user_id_last_message_at_id"),
        "chat_threads",
        ["user_id", "last_message_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_chat_threads_waiting_since_id"),
        "chat_threads",
        ["waiting_since", "id"],
        unique=False,
        postgresql_where=sa.text("waiting_since IS NOT NULL"),
    )
    op.create_table(
        "installment_parts",
        sa.Column("installment_id", sa.Uuid(), nullable=False),
        sa.Column("share_id", sa.Uuid(), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["installment_id"], ["installments.id"], name=op.f("fk_installment_parts_installment_id")
        ),
        sa.ForeignKeyConstraint(["share_id"], ["support_shares.id"], name=op.f("fk_installment_parts_share_id")),
        sa.PrimaryKeyConstraint("installment_id", "share_id", name=op.f("pk_installment_parts")),
    )
    op.create_index(op.f("ix_installment_parts_share_id"), "installment_parts", ["share_id"], unique=False)
    op.create_table(
        "merchant_payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("merchant_id", sa.Uuid(), nullable=False),
        sa.Column("payer_id", sa.Uuid(), nullable=False),
        sa.Column("transfer_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("refunded_cents", sa.BigInteger(), nullable=False),
        sa.Column("order_reference", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "0 <= refunded_cents AND refunded_cents <= amount_cents",
            name=op.f("ck_merchant_payments_refunded_within_amount"),
        ),
        sa.ForeignKeyConstraint(["merchant_id"], ["merchants.id"], name=op.f("fk_merchant_payments_merchant_id")),
        sa.ForeignKeyConstraint(["payer_id"], ["users.id"], name=op.f("fk_merchant_payments_payer_id")),
        sa.ForeignKeyConstraint(
            ["transaction_id"], ["transactions.id"], name=op.f("fk_merchant_payments_transaction_id")
        ),
        sa.ForeignKeyConstraint(
            ["transfer_id"], ["ledger_transfers.id"], name=op.f("fk_merchant_payments_transfer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_merchant_payments")),
        sa.UniqueConstraint(
            "merchant_id", "order_reference", name=op.f("uq_merchant_payments_merchant_id_order_reference")
        ),
    )
    op.create_index(
        op.f("ix_merchant_payments_merchant_id_created_at_id"),
        "merchant_payments",
        ["merchant_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_merchant_payments_payer_id_created_at"), "merchant_payments", ["payer_id", "created_at"], unique=False
    )
    op.create_index(
        op.f("ix_merchant_payments_payer_id_merchant_id_created_at_id"),
        "merchant_payments",
        ["payer_id", "merchant_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "money_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("requester_id", sa.Uuid(), nullable=False),
        sa.Column("payer_id", sa.Uuid(), nullable=False),
        sa.Column("payer_name", sa.Text(), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "resolution",
            sa.Enum(
                "open",
                "paid",
                "declined",
                "cancelled",
                "expired",
                name="moneyrequeststatus",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("payer_transaction_id", sa.Uuid(), nullable=True),
        sa.Column("requester_transaction_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["payer_id"], ["users.id"], name=op.f("fk_money_requests_payer_id")),
        sa.ForeignKeyConstraint(
            ["payer_transaction_id"], ["transactions.id"], name=op.f("fk_money_requests_payer_transaction_id")
        ),
        sa.ForeignKeyConstraint(["requester_id"], ["users.id"], name=op.f("fk_money_requests_requester_id")),
        sa.ForeignKeyConstraint(
            ["requester_transaction_id"], ["transactions.id"], name=op.f("fk_money_requests_requester_transaction_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_money_requests")),
    )
    op.create_index(
        op.f("ix_money_requests_payer_id_created_at_id"),
        "money_requests",
        ["payer_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_money_requests_requester_id_created_at_id"),
        "money_requests",
        ["requester_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "partner_payments",
        sa.Column("transfer_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=True),
        sa.Column("channel", sa.Text(), nullable=False),
        sa.Column("order", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "completed", "failed", name="paymentstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("failure_reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["transaction_id"], ["transactions.id"], name=op.f("fk_partner_payments_transaction_id")
        ),
        sa.ForeignKeyConstraint(["transfer_id"], ["ledger_transfers.id"], name=op.f("fk_partner_payments_transfer_id")),
        sa.PrimaryKeyConstraint("transfer_id", name=op.f("pk_partner_payments")),
    )
    op.create_index(
        op.f("ix_partner_payments_next_attempt_at"),
        "partner_payments",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "pix_received_payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_to_end_id", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "credited",
                "returning",
                "returned",
                "suspended",
                name="receivedpaymentstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("settled_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("message", sa.Text(), nullable=True),
        sa.Column("payer_name", sa.Text(), nullable=True),
        sa.Column("payer_tax_id", sa.Text(), nullable=True),
        sa.Column("payer_institution", sa.Text(), nullable=True),
        sa.Column("is_payer_lookup_due", sa.Boolean(), nullable=False),
        sa.Column("payer_user_id", sa.Uuid(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("charge_id", sa.Uuid(), nullable=True),
        sa.Column("transaction_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["charge_id"], ["pix_charges.id"], name=op.f("fk_pix_received_payments_charge_id")),
        sa.ForeignKeyConstraint(["payer_user_id"], ["users.id"], name=op.f("fk_pix_received_payments_payer_user_id")),
        sa.ForeignKeyConstraint(
            ["transaction_id"], ["transactions.id"], name=op.f("fk_pix_received_payments_transaction_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_pix_received_payments_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pix_received_payments")),
        sa.UniqueConstraint("end_to_end_id", name=op.f("uq_pix_received_payments_end_to_end_id")),
        sa.UniqueConstraint("transaction_id", name=op.f("uq_pix_received_payments_transaction_id")),
    )
    op.create_index(op.f("ix_pix_received_payments_charge_id"), "pix_received_payments", ["charge_id"], unique=False)
    op.create_index(
        "ix_pix_received_payments_payer_due",
        "pix_received_payments",
        ["id"],
        unique=False,
        postgresql_where=sa.text("is_payer_lookup_due"),
    )
    op.create_index(
        "ix_pix_received_payments_returning",
        "pix_received_payments",
        ["id"],
        unique=False,
        postgresql_where=sa.text("status = 'returning'"),
    )
    op.create_index(
        op.f("ix_pix_received_payments_user_id_id"), "pix_received_payments", ["user_id", "id"], unique=False
    )
    op.create_index(
        op.f("ix_pix_received_payments_user_id_settled_at"),
        "pix_received_payments",
        ["user_id", "settled_at"],
        unique=False,
    )
    op.create_table(
        "recipients",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("user", "pix_key", "bank_account", name="recipientkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("tax_id", sa.Text(), nullable=False),
        sa.Column("tax_id_digest", sa.Text(), nullable=False),
        sa.Column("institution", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("key", sa.Text(), nullable=True),
        sa.Column("bank_account", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("txid", sa.Text(), nullable=True),
        sa.Column("amount_cents", sa.BigInteger(), nullable=True),
        sa.Column("description", sa.Text(), nullable=True),
        sa.Column("transaction_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_recipients_owner_id")),
        sa.ForeignKeyConstraint(["transaction_id"], ["transactions.id"], name=op.f("fk_recipients_transaction_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_recipients_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recipients")),
    )
    op.create_index(
        op.f("ix_recipients_created_at"),
        "recipients",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("transaction_id IS NULL"),
    )
    op.create_index(op.f("ix_recipients_owner_id_created_at"), "recipients", ["owner_id", "created_at"], unique=False)
    op.create_index(
        op.f("ix_recipients_owner_id_tax_id_digest"), "recipients", ["owner_id", "tax_id_digest"], unique=False
    )
    op.create_table(
        "withdrawal_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("transfer_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("reversed_cents", sa.BigInteger(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active", "used", "expired", "cancelled", name="withdrawalcodestatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cash_point_id", sa.Text(), nullable=True),
        sa.Column("cash_point_name", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["account_id"], ["accounts.id"], name=op.f("fk_withdrawal_codes_account_id")),
        sa.ForeignKeyConstraint(
            ["transaction_id"], ["transactions.id"], name=op.f("fk_withdrawal_codes_transaction_id")
        ),
        sa.ForeignKeyConstraint(["transfer_id"], ["ledger_transfers.id"], name=op.f("fk_withdrawal_codes_transfer_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_withdrawal_codes_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_withdrawal_codes")),
        sa.UniqueConstraint("transaction_id", name=op.f("uq_withdrawal_codes_transaction_id")),
    )
    op.create_index(
        op.f("ix_withdrawal_codes_account_id"),
        "withdrawal_codes",
        ["account_id"],
        unique=True,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        op.f("ix_withdrawal_codes_cash_point_id_resolved_at"),
        "withdrawal_codes",
        ["cash_point_id", "resolved_at"],
        unique=False,
        postgresql_where=sa.text("status = 'used'"),
    )
    op.create_index(
        op.f("ix_withdrawal_codes_code"),
        "withdrawal_codes",
        ["code"],
        unique=True,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        op.f("ix_withdrawal_codes_expires_at"),
        "withdrawal_codes",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        op.f("ix_withdrawal_codes_user_id_created_at_id"),
        "withdrawal_codes",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "card_purchase_transfers",
        sa.Column("purchase_id", sa.Uuid(), nullable=False),
        sa.Column("transfer_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["purchase_id"], ["card_purchases.id"], name=op.f("fk_card_purchase_transfers_purchase_id")
        ),
        sa.ForeignKeyConstraint(
            ["transfer_id"], ["ledger_transfers.id"], name=op.f("fk_card_purchase_transfers_transfer_id")
        ),
        sa.PrimaryKeyConstraint("purchase_id", "transfer_id", name=op.f("pk_card_purchase_transfers")),
    )
    op.create_table(
        "card_refunds",
        sa.Column("purchase_id", sa.Uuid(), nullable=False),
        sa.Column("issuer_refund_id", sa.Text(), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["purchase_id"], ["card_purchases.id"], name=op.f("fk_card_refunds_purchase_id")),
        sa.PrimaryKeyConstraint("purchase_id", "issuer_refund_id", name=op.f("pk_card_refunds")),
    )
    op.create_table(
        "chat_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), nullable=False),
        sa.Column("client_message_id", sa.Uuid(), nullable=False),
        sa.Column("sender", sa.Enum("user", "agent", name="chatsender", native_enum=False, length=40), nullable=False),
        sa.Column("agent_name", sa.Text(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["thread_id"], ["chat_threads.id"], name=op.f("fk_chat_messages_thread_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_messages")),
        sa.UniqueConstraint(
            "thread_id", "client_message_id", name=op.f("uq_chat_messages_thread_id_client_message_id")
        ),
        sa.UniqueConstraint("thread_id", "sequence_number", name=op.f("uq_chat_messages_thread_id_sequence_number")),
    )
    op.create_table(
        "merchant_payouts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("merchant_id", sa.Uuid(), nullable=False),
        sa.Column("transfer_id", sa.Uuid(), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("pix_key", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["merchant_id"], ["merchants.id"], name=op.f("fk_merchant_payouts_merchant_id")),
        sa.ForeignKeyConstraint(
            ["transfer_id"], ["partner_payments.transfer_id"], name=op.f("fk_merchant_payouts_transfer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_merchant_payouts")),
        sa.UniqueConstraint("transfer_id", name=op.f("uq_merchant_payouts_transfer_id")),
    )
    op.create_index(
        op.f("ix_merchant_payouts_merchant_id_created_at_id"),
        "merchant_payouts",
        ["merchant_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "merchant_refunds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("transfer_id", sa.Uuid(), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["payment_id"], ["merchant_payments.id"], name=op.f("fk_merchant_refunds_payment_id")),
        sa.ForeignKeyConstraint(["transfer_id"], ["ledger_transfers.id"], name=op.f("fk_merchant_refunds_transfer_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_merchant_refunds")),
    )
    op.create_index(op.f("ix_merchant_refunds_payment_id"), "merchant_refunds", ["payment_id"], unique=False)
    op.create_table(
        "withdrawal_confirmation_attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("request_digest", sa.Text(), nullable=False),
        sa.Column("cpf_digest", sa.Text(), nullable=False),
        sa.Column("withdrawal_code_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["withdrawal_code_id"],
            ["withdrawal_codes.id"],
            name=op.f("fk_withdrawal_confirmation_attempts_withdrawal_code_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_withdrawal_confirmation_attempts")),
        sa.UniqueConstraint("reference", name=op.f("uq_withdrawal_confirmation_attempts_reference")),
        sa.UniqueConstraint("withdrawal_code_id", name=op.f("uq_withdrawal_confirmation_attempts_withdrawal_code_id")),
    )
    op.create_index(
        op.f("ix_withdrawal_confirmation_attempts_cpf_digest_created_at"),
        "withdrawal_confirmation_attempts",
        ["cpf_digest", "created_at"],
        unique=False,
    )
    op.create_table(
        "withdrawal_disputes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("withdrawal_code_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "refunded", "rejected", name="disputestatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["withdrawal_code_id"], ["withdrawal_codes.id"], name=op.f("fk_withdrawal_disputes_withdrawal_code_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_withdrawal_disputes")),
        sa.UniqueConstraint("withdrawal_code_id", name=op.f("uq_withdrawal_disputes_withdrawal_code_id")),
    )
    op.create_index(
        "ix_withdrawal_disputes_unsent",
        "withdrawal_disputes",
        ["id"],
        unique=False,
        postgresql_where=sa.text("sent_at IS NULL"),
    )
    op.create_table(
        "withdrawal_reversals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("withdrawal_code_id", sa.Uuid(), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["withdrawal_code_id"], ["withdrawal_codes.id"], name=op.f("fk_withdrawal_reversals_withdrawal_code_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_withdrawal_reversals")),
        sa.UniqueConstraint("reference", name=op.f("uq_withdrawal_reversals_reference")),
    )


def downgrade() -> None:
    op.drop_table("withdrawal_reversals")
    op.drop_index(
        "ix_withdrawal_disputes_unsent", table_name="withdrawal_disputes", postgresql_where=sa.text("sent_at IS NULL")
    )
    op.drop_table("withdrawal_disputes")
    op.drop_index(
        op.f("ix_withdrawal_confirmation_attempts_cpf_digest_created_at"), table_name="withdrawal_confirmation_attempts"
    )
    op.drop_table("withdrawal_confirmation_attempts")
    op.drop_index(op.f("ix_merchant_refunds_payment_id"), table_name="merchant_refunds")
    op.drop_table("merchant_refunds")
    op.drop_index(op.f("ix_merchant_payouts_merchant_id_created_at_id"), table_name="merchant_payouts")
    op.drop_table("merchant_payouts")
    op.drop_table("chat_messages")
    op.drop_table("card_refunds")
    op.drop_table("card_purchase_transfers")
    op.drop_index(op.f("ix_withdrawal_codes_user_id_created_at_id"), table_name="withdrawal_codes")
    op.drop_index(
        op.f("ix_withdrawal_codes_expires_at"),
        table_name="withdrawal_codes",
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_index(
        op.f("ix_withdrawal_codes_code"), table_name="withdrawal_codes", postgresql_where=sa.text("status = 'active'")
    )
    op.drop_index(
        op.f("ix_withdrawal_codes_cash_point_id_resolved_at"),
        table_name="withdrawal_codes",
        postgresql_where=sa.text("status = 'used'"),
    )
    op.drop_index(
        op.f("ix_withdrawal_codes_account_id"),
        table_name="withdrawal_codes",
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_table("withdrawal_codes")
    op.drop_index(op.f("ix_recipients_owner_id_tax_id_digest"), table_name="recipients")
    op.drop_index(op.f("ix_recipients_owner_id_created_at"), table_name="recipients")
    op.drop_index(
        op.f("ix_recipients_created_at"), table_name="recipients", postgresql_where=sa.text("transaction_id IS NULL")
    )
    op.drop_table("recipients")
    op.drop_index(op.f("ix_pix_received_payments_user_id_settled_at"), table_name="pix_received_payments")
    op.drop_index(op.f("ix_pix_received_payments_user_id_id"), table_name="pix_received_payments")
    op.drop_index(
        "ix_pix_received_payments_returning",
        table_name="pix_received_payments",
        postgresql_where=sa.text("status = 'returning'"),
    )
    op.drop_index(
        "ix_pix_received_payments_payer_due",
        table_name="pix_received_payments",
        postgresql_where=sa.text("is_payer_lookup_due"),
    )
    op.drop_index(op.f("ix_pix_received_payments_charge_id"), table_name="pix_received_payments")
    op.drop_table("pix_received_payments")
    op.drop_index(
        op.f("ix_partner_payments_next_attempt_at"),
        table_name="partner_payments",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_table("partner_payments")
    op.drop_index(op.f("ix_money_requests_requester_id_created_at_id"), table_name="money_requests")
    op.drop_index(op.f("ix_money_requests_payer_id_created_at_id"), table_name="money_requests")
    op.drop_table("money_requests")
    op.drop_index(op.f("ix_merchant_payments_payer_id_merchant_id_created_at_id"), table_name="merchant_payments")
    op.drop_index(op.f("ix_merchant_payments_payer_id_created_at"), table_name="merchant_payments")
    op.drop_index(op.f("ix_merchant_payments_merchant_id_created_at_id"), table_name="merchant_payments")
    op.drop_table("merchant_payments")
    op.drop_index(op.f("ix_installment_parts_share_id"), table_name="installment_parts")
    op.drop_table("installment_parts")
    op.drop_index(
        op.f("ix_chat_threads_waiting_since_id"),
        table_name="chat_threads",
        postgresql_where=sa.text("waiting_since IS NOT NULL"),
    )
    op.drop_index(op.f("ix_chat_threads_user_id_last_message_at_id"), table_name="chat_threads")
    op.drop_index(op.f("ix_chat_threads_status_last_message_at_id"), table_name="chat_threads")
    op.drop_table("chat_threads")
    op.drop_index(
        "ix_card_purchases_shortfall", table_name="card_purchases", postgresql_where=sa.text("shortfall_cents > 0")
    )
    op.drop_index(op.f("ix_card_purchases_card_id_created_at_id"), table_name="card_purchases")
    op.drop_index(
        "ix_card_purchases_authorized", table_name="card_purchases", postgresql_where=sa.text("status = 'authorized'")
    )
    op.drop_table("card_purchases")
    op.drop_index(
        op.f("ix_bill_payments_bill_id"), table_name="bill_payments", postgresql_where=sa.text("status <> 'failed'")
    )
    op.drop_table("bill_payments")
    op.drop_index(op.f("ix_transactions_transfer_id"), table_name="transactions")
    op.drop_index("ix_transactions_pending", table_name="transactions", postgresql_where=sa.text("status = 'pending'"))
    op.drop_index(op.f("ix_transactions_owner_id_created_at_id"), table_name="transactions")
    op.drop_index(op.f("ix_transactions_account_id_created_at_id"), table_name="transactions")
    op.drop_table("transactions")
    op.drop_index(op.f("ix_support_shares_supporter_id_created_at_id"), table_name="support_shares")
    op.drop_index(op.f("ix_support_shares_request_id"), table_name="support_shares")
    op.drop_table("support_shares")
    op.drop_table("salary_deposits")
    op.drop_table("pix_received_refunds")
    op.drop_index(
        "ix_installments_late",
        table_name="installments",
        postgresql_where=sa.text("late_at IS NOT NULL AND paid_at IS NULL"),
    )
    op.drop_index(
        op.f("ix_installments_due_date"), table_name="installments", postgresql_where=sa.text("paid_at IS NULL")
    )
    op.drop_table("installments")
    op.drop_table("favorite_merchants")
    op.drop_index(
        "ix_support_requests_running",
        table_name="support_requests",
        postgresql_where=sa.text("status NOT IN ('repaid', 'cancelled')"),
    )
    op.drop_index(op.f("ix_support_requests_requester_id"), table_name="support_requests")
    op.drop_index(
        op.f("ix_support_requests_remaining_cents_id"),
        table_name="support_requests",
        postgresql_where=sa.text("status = 'open'"),
    )
    op.drop_index(
        op.f("ix_support_requests_monthly_rate_id"),
        table_name="support_requests",
        postgresql_where=sa.text("status = 'open'"),
    )
    op.drop_index(
        op.f("ix_support_requests_expires_at_id"),
        table_name="support_requests",
        postgresql_where=sa.text("status = 'open'"),
    )
    op.drop_table("support_requests")
    op.drop_index(
        "ix_salary_accounts_unopened", table_name="salary_accounts", postgresql_where=sa.text("number IS NULL")
    )
    op.drop_table("salary_accounts")
    op.drop_index(op.f("ix_pix_charges_user_id_created_at_id"), table_name="pix_charges")
    op.drop_index(
        "ix_pix_charges_unsettled",
        table_name="pix_charges",
        postgresql_where=sa.text("paid_at IS NULL AND cancelled_at IS NULL"),
    )
    op.drop_index("ix_pix_charges_removal_due", table_name="pix_charges", postgresql_where=sa.text("is_removal_due"))
    op.drop_table("pix_charges")
    op.drop_index(op.f("ix_merchants_status"), table_name="merchants")
    op.drop_index(op.f("ix_merchants_sort_name_id"), table_name="merchants")
    op.drop_index(op.f("ix_merchants_next_payout_at"), table_name="merchants")
    op.drop_index(
        op.f("ix_merchants_folded_description"),
        table_name="merchants",
        postgresql_using="gin",
        postgresql_ops={"folded_description": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_merchants_category_sort_name_id"), table_name="merchants")
    op.drop_table("merchants")
    op.drop_index(op.f("ix_ledger_transfers_source_account_id"), table_name="ledger_transfers")
    op.drop_index(
        op.f("ix_ledger_transfers_original_transfer_id"),
        table_name="ledger_transfers",
        postgresql_where=sa.text("original_transfer_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_ledger_transfers_destination_account_id"), table_name="ledger_transfers")
    op.drop_table("ledger_transfers")
    op.drop_index("ix_cards_unsynced", table_name="cards", postgresql_where=sa.text("needs_issuer_sync"))
    op.drop_index(op.f("ix_cards_owner_id"), table_name="cards")
    op.drop_table("cards")
    op.drop_index(
        op.f("ix_transfer_limits_pending_effective_at"),
        table_name="transfer_limits",
        postgresql_where=sa.text("pending_effective_at IS NOT NULL"),
    )
    op.drop_table("transfer_limits")
    op.drop_index(op.f("ix_registrations_user_id"), table_name="registrations")
    op.drop_index(op.f("ix_registrations_status_created_at_id"), table_name="registrations")
    op.drop_table("registrations")
    op.drop_index(op.f("ix_recovery_requests_user_id"), table_name="recovery_requests")
    op.drop_index(op.f("ix_recovery_requests_status_created_at_id"), table_name="recovery_requests")
    op.drop_table("recovery_requests")
    op.drop_index(op.f("ix_pix_keys_value"), table_name="pix_keys")
    op.drop_index(op.f("ix_pix_keys_user_id"), table_name="pix_keys")
    op.drop_index(
        "ix_pix_keys_unsynchronized",
        table_name="pix_keys",
        postgresql_where=sa.text("status IN ('registering', 'deleting')"),
    )
    op.drop_index("ix_pix_keys_active_value", table_name="pix_keys", postgresql_where=sa.text("status = 'active'"))
    op.drop_table("pix_keys")
    op.drop_table("pin_credentials")
    op.drop_index(op.f("ix_phone_verifications_created_at"), table_name="phone_verifications")
    op.drop_table("phone_verifications")
    op.drop_index(op.f("ix_notifications_user_id_created_at_id"), table_name="notifications")
    op.drop_index("ix_notifications_unread", table_name="notifications", postgresql_where=sa.text("read_at IS NULL"))
    op.drop_index(op.f("ix_notifications_created_at"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_table("idempotency_records")
    op.drop_index(op.f("ix_device_sessions_user_id"), table_name="device_sessions")
    op.drop_table("device_sessions")
    op.drop_index(op.f("ix_contacts_owner_id_sort_name_id"), table_name="contacts")
    op.drop_index(op.f("ix_contacts_contact_user_id"), table_name="contacts")
    op.drop_table("contacts")
    op.drop_table("contact_syncs")
    op.drop_index(op.f("ix_bill_quotes_expires_at"), table_name="bill_quotes")
    op.drop_table("bill_quotes")
    op.drop_index(op.f("ix_audit_entries_subject_id"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_operator_id_created_at_id"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_created_at_id"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_action_created_at_id"), table_name="audit_entries")
    op.drop_table("audit_entries")
    op.drop_index(
        op.f("ix_accounts_owner_id_kind"), table_name="accounts", postgresql_where=sa.text("kind IN ('main', 'salary')")
    )
    op.drop_index(op.f("ix_accounts_owner_id"), table_name="accounts")
    op.drop_table("accounts")
    op.drop_index(op.f("ix_users_phone"), table_name="users", postgresql_where=sa.text("is_phone_attached"))
    op.drop_index(
        op.f("ix_users_folded_name_cpf_phone"),
        table_name="users",
        postgresql_using="gin",
        postgresql_ops={"folded_name": "gin_trgm_ops", "cpf": "gin_trgm_ops", "phone": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_users_created_at_id"), table_name="users")
    op.drop_index(
        op.f("ix_users_cpf"), table_name="users", postgresql_where=sa.text("status IN ('approved', 'blocked')")
    )
    op.drop_table("users")
    op.drop_table("savings_yields")
    op.drop_table("pix_reconciliation_checkpoints")
    op.drop_index(op.f("ix_outbox_messages_recipient_kind_created_at"), table_name="outbox_messages")
    op.drop_index(
        op.f("ix_outbox_messages_next_attempt_at"),
        table_name="outbox_messages",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_index(op.f("ix_outbox_messages_created_at"), table_name="outbox_messages")
    op.drop_table("outbox_messages")
    op.drop_table("operators")
    op.drop_index(op.f("ix_operator_sign_in_attempts_ip_address"), table_name="operator_sign_in_attempts")
    op.drop_index(op.f("ix_operator_sign_in_attempts_email_digest"), table_name="operator_sign_in_attempts")
    op.drop_table("operator_sign_in_attempts")
    op.drop_index(op.f("ix_one_time_codes_subject_created_at"), table_name="one_time_codes")
    op.drop_index(op.f("ix_one_time_codes_ip_address_created_at"), table_name="one_time_codes")
    op.drop_index(op.f("ix_one_time_codes_created_at"), table_name="one_time_codes")
    op.drop_table("one_time_codes")
    op.drop_table("identity_images")
