"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None

# These close reference cycles, so they are added after all tables exist.
CYCLIC_FOREIGN_KEYS = [
    ("conversations", "active_leaf_id", "messages", "SET NULL"),
    ("branches", "fork_message_id", "messages", "CASCADE"),
    ("messages", "compare_group_id", "compare_groups", "SET NULL"),
]


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "provider",
            sa.Enum("apple", "google", name="identityprovider", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("provider_uid", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("credit_balance", sa.BigInteger(), nullable=False),
        sa.Column("memory_enabled", sa.Boolean(), nullable=False),
        sa.Column("consented_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("encrypted_apple_grant", sa.LargeBinary(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "field_edit_times",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.CheckConstraint(
            "credit_balance >= 0", name=op.f("ck_users_credit_balance_not_negative")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
    )
    op.create_index(
        op.f("ix_users_provider_provider_uid"),
        "users",
        ["provider", "provider_uid"],
        unique=True,
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_table(
        "personas",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(length=40), nullable=False),
        sa.Column("instructions", sa.String(length=2000), nullable=False),
        sa.Column("default_model_id", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "field_edit_times",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_personas_user_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_personas")),
    )
    op.create_index(op.f("ix_personas_user_id"), "personas", ["user_id"], unique=False)
    op.create_table(
        "provider_keys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("provider", sa.Text(), nullable=False),
        sa.Column("encrypted_key", sa.LargeBinary(), nullable=False),
        sa.Column("last4", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("untested", "valid", "invalid", name="keystatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("use_key", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_provider_keys_user_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_provider_keys")),
        sa.UniqueConstraint("user_id", "provider", name=op.f("uq_provider_keys_user_id_provider")),
    )
    op.create_table(
        "user_sessions",
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_user_sessions_user_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_user_sessions")),
    )
    op.create_index(
        op.f("ix_user_sessions_expires_at"), "user_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.String(length=80), nullable=False),
        sa.Column("persona_id", sa.Uuid(), nullable=True),
        sa.Column("memory_enabled", sa.Boolean(), nullable=False),
        sa.Column("active_leaf_id", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "field_edit_times",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["persona_id"],
            ["personas.id"],
            name=op.f("fk_conversations_persona_id"),
            ondelete="SET NULL",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_conversations_user_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
    )
    op.create_index(
        op.f("ix_conversations_active_leaf_id"), "conversations", ["active_leaf_id"], unique=False
    )
    op.create_index(
        op.f("ix_conversations_deleted_at"),
        "conversations",
        ["deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_conversations_persona_id"), "conversations", ["persona_id"], unique=False
    )
    op.create_index(
        op.f("ix_conversations_user_id_updated_at_id"),
        "conversations",
        ["user_id", "updated_at", "id"],
        unique=False,
    )
    op.create_table(
        "branches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(length=40), nullable=False),
        sa.Column("fork_message_id", sa.Uuid(), nullable=True),
        sa.Column(
            "origin",
            sa.Enum(
                "manual", "compare", "merge", name="branchorigin", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("is_root", sa.Boolean(), nullable=False),
        sa.Column("color_index", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "field_edit_times",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.CheckConstraint(
            "NOT is_root OR fork_message_id IS NULL", name=op.f("ck_branches_root_has_no_fork")
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_branches_conversation_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_branches")),
    )
    op.create_index(
        op.f("ix_branches_conversation_id"), "branches", ["conversation_id"], unique=False
    )
    op.create_index(
        op.f("ix_branches_fork_message_id"), "branches", ["fork_message_id"], unique=False
    )
    op.create_index(
        "uq_branches_root",
        "branches",
        ["conversation_id"],
        unique=True,
        postgresql_where=sa.text("is_root"),
    )
    op.create_table(
        "memory_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.String(length=500), nullable=False),
        sa.Column("source_conversation_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "field_edit_times",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["source_conversation_id"],
            ["conversations.id"],
            name=op.f("fk_memory_items_source_conversation_id"),
            ondelete="SET NULL",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_memory_items_user_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memory_items")),
    )
    op.create_index(
        op.f("ix_memory_items_source_conversation_id"),
        "memory_items",
        ["source_conversation_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_memory_items_user_id_created_at_id"),
        "memory_items",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("depth", sa.Integer(), nullable=False),
        sa.Column("starts_branch", sa.Boolean(), nullable=False),
        sa.Column(
            "continued_branch_id",
            sa.Uuid(),
            sa.Computed("CASE WHEN NOT starts_branch THEN branch_id END", persisted=True),
            nullable=True,
        ),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "user", "assistant", "system", name="messagerole", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("content", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "streaming",
                "complete",
                "failed",
                "cancelled",
                name="messagestatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("model_id", sa.Text(), nullable=True),
        sa.Column("model_label", sa.Text(), nullable=True),
        sa.Column("provider", sa.Text(), nullable=True),
        sa.Column("routed_auto", sa.Boolean(), nullable=False),
        sa.Column(
            "routing_reason",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column(
            "finish_reason",
            sa.Enum(
                "stop",
                "length",
                "refusal",
                "credit_limit",
                name="finishreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "error_code",
            sa.Enum(
                "invalid_request",
                "unauthorized",
                "not_found",
                "conflict",
                "payload_too_large",
                "too_many_requests",
                "service_unavailable",
                "internal_error",
                "sign_in_failed",
                "root_branch_not_deletable",
                "reply_not_complete",
                "too_few_excerpts",
                "too_many_replies",
                "model_busy",
                "model_timeout",
                "model_unavailable",
                "provider_error",
                "context_too_long",
                "empty_reply",
                "content_refused",
                "reply_interrupted",
                "insufficient_credits",
                "key_required",
                "invalid_key",
                "quota_exhausted",
                "purchase_refused",
                "purchase_pending",
                "attachment_unsupported",
                "attachment_unreadable",
                name="errorcode",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("trimmed_message_count", sa.Integer(), nullable=False),
        sa.Column("trimmed_attachment_names", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("tokens_in", sa.Integer(), nullable=False),
        sa.Column("tokens_out", sa.Integer(), nullable=False),
        sa.Column("credits_charged", sa.Integer(), nullable=False),
        sa.Column("is_key_paid", sa.Boolean(), nullable=False),
        sa.Column("duration_ms", sa.Integer(), nullable=True),
        sa.Column("compare_group_id", sa.Uuid(), nullable=True),
        sa.Column("kept", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "starts_branch OR parent_id IS NOT NULL",
            name=op.f("ck_messages_continuation_has_parent"),
        ),
        sa.ForeignKeyConstraint(
            ["branch_id"],
            ["branches.id"],
            name=op.f("fk_messages_branch_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_messages_conversation_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["parent_id", "continued_branch_id"],
            ["messages.id", "messages.branch_id"],
            name=op.f("fk_messages_parent_id_continued_branch_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["parent_id"],
            ["messages.id"],
            name=op.f("fk_messages_parent_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("branch_id", "depth", name=op.f("uq_messages_branch_id_depth")),
        sa.UniqueConstraint("id", "branch_id", name=op.f("uq_messages_id_branch_id")),
        sa.UniqueConstraint("parent_id", "branch_id", name=op.f("uq_messages_parent_id_branch_id")),
    )
    op.create_index(
        op.f("ix_messages_compare_group_id"),
        "messages",
        ["compare_group_id"],
        unique=False,
        postgresql_where=sa.text("compare_group_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_messages_conversation_id_depth_id"),
        "messages",
        ["conversation_id", "depth", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_messages_conversation_id_revision"),
        "messages",
        ["conversation_id", "revision"],
        unique=False,
    )
    op.create_index(
        "uq_messages_branch_start",
        "messages",
        ["branch_id"],
        unique=True,
        postgresql_where=sa.text("starts_branch"),
    )
    op.create_table(
        "attachments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column("position", sa.SmallInteger(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "file",
                "image",
                "generated_image",
                "audio",
                name="attachmentkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("page_count", sa.Integer(), nullable=True),
        sa.Column("duration_seconds", sa.Integer(), nullable=True),
        sa.Column("text_size_bytes", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["messages.id"],
            name=op.f("fk_attachments_message_id"),
            ondelete="SET NULL",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_attachments_user_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attachments")),
    )
    op.create_index(op.f("ix_attachments_message_id"), "attachments", ["message_id"], unique=False)
    op.create_index(
        op.f("ix_attachments_storage_key"), "attachments", ["storage_key"], unique=False
    )
    op.create_index(op.f("ix_attachments_user_id"), "attachments", ["user_id"], unique=False)
    op.create_table(
        "compare_groups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("prompt_message_id", sa.Uuid(), nullable=False),
        sa.Column("model_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("kept_message_id", sa.Uuid(), nullable=True),
        sa.Column("is_blind", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_compare_groups_conversation_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["kept_message_id"],
            ["messages.id"],
            name=op.f("fk_compare_groups_kept_message_id"),
            ondelete="SET NULL",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["prompt_message_id"],
            ["messages.id"],
            name=op.f("fk_compare_groups_prompt_message_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_compare_groups")),
    )
    op.create_index(
        op.f("ix_compare_groups_conversation_id"),
        "compare_groups",
        ["conversation_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_compare_groups_kept_message_id"),
        "compare_groups",
        ["kept_message_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_compare_groups_prompt_message_id"),
        "compare_groups",
        ["prompt_message_id"],
        unique=False,
    )
    op.create_table(
        "feedback",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("text", sa.String(length=2000), nullable=False),
        sa.Column("reported_message_id", sa.Uuid(), nullable=True),
        sa.Column("is_operator_copy_pending", sa.Boolean(), nullable=False),
        sa.Column("is_receipt_pending", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["reported_message_id"],
            ["messages.id"],
            name=op.f("fk_feedback_reported_message_id"),
            ondelete="SET NULL",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_feedback_user_id"),
            ondelete="SET NULL",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_feedback")),
    )
    op.create_index(op.f("ix_feedback_created_at"), "feedback", ["created_at"], unique=False)
    op.create_index(
        op.f("ix_feedback_reported_message_id"), "feedback", ["reported_message_id"], unique=False
    )
    op.create_index(op.f("ix_feedback_user_id"), "feedback", ["user_id"], unique=False)
    op.create_table(
        "merge_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("source_message_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("excerpts", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("instructions", sa.Text(), nullable=False),
        sa.Column("model_id", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "queued", "running", "done", "failed", name="jobstate", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("result_message_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_merge_jobs_conversation_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["result_message_id"],
            ["messages.id"],
            name=op.f("fk_merge_jobs_result_message_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_merge_jobs")),
        sa.UniqueConstraint("result_message_id", name=op.f("uq_merge_jobs_result_message_id")),
    )
    op.create_index(
        op.f("ix_merge_jobs_conversation_id"), "merge_jobs", ["conversation_id"], unique=False
    )
    op.create_table(
        "reply_attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=True),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "chat",
                "compare",
                "merge",
                "differences",
                "image",
                name="attemptkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("model_id", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "running",
                "complete",
                "failed",
                "cancelled",
                name="attemptstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("is_key_paid", sa.Boolean(), nullable=False),
        sa.Column("reserved_credits", sa.Integer(), nullable=False),
        sa.Column("credits_charged", sa.Integer(), nullable=False),
        sa.Column("checkpoint_text", sa.Text(), nullable=False),
        sa.Column("is_reasoning", sa.Boolean(), nullable=False),
        sa.Column("is_cancel_requested", sa.Boolean(), nullable=False),
        sa.Column("heartbeat_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_reply_attempts_conversation_id"),
            ondelete="SET NULL",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["messages.id"],
            name=op.f("fk_reply_attempts_message_id"),
            ondelete="SET NULL",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_reply_attempts_user_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reply_attempts")),
    )
    op.create_index(
        op.f("ix_reply_attempts_conversation_id"),
        "reply_attempts",
        ["conversation_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_reply_attempts_message_id"), "reply_attempts", ["message_id"], unique=False
    )
    op.create_index(
        "ix_reply_attempts_running",
        "reply_attempts",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("state = 'running'"),
    )
    op.create_index(op.f("ix_reply_attempts_user_id"), "reply_attempts", ["user_id"], unique=False)
    op.create_table(
        "credit_transactions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("delta", sa.Integer(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "purchase", "usage", "refund", name="creditreason", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("attempt_id", sa.Uuid(), nullable=True),
        sa.Column(
            "phase",
            sa.Enum("reservation", "settlement", name="attemptphase", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["attempt_id"],
            ["reply_attempts.id"],
            name=op.f("fk_credit_transactions_attempt_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_credit_transactions_user_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_credit_transactions")),
        sa.UniqueConstraint(
            "attempt_id", "phase", name=op.f("uq_credit_transactions_attempt_id_phase")
        ),
    )
    op.create_index(
        op.f("ix_credit_transactions_user_id_created_at_id"),
        "credit_transactions",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_credit_transactions_purchase",
        "credit_transactions",
        ["reference"],
        unique=True,
        postgresql_where=sa.text("reason = 'purchase'"),
    )
    op.create_table(
        "difference_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("compare_group_id", sa.Uuid(), nullable=False),
        sa.Column("model_id", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "queued", "running", "done", "failed", name="jobstate", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("message_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("points", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("credits_charged", sa.Integer(), nullable=False),
        sa.Column(
            "error_code",
            sa.Enum(
                "invalid_request",
                "unauthorized",
                "not_found",
                "conflict",
                "payload_too_large",
                "too_many_requests",
                "service_unavailable",
                "internal_error",
                "sign_in_failed",
                "root_branch_not_deletable",
                "reply_not_complete",
                "too_few_excerpts",
                "too_many_replies",
                "model_busy",
                "model_timeout",
                "model_unavailable",
                "provider_error",
                "context_too_long",
                "empty_reply",
                "content_refused",
                "reply_interrupted",
                "insufficient_credits",
                "key_required",
                "invalid_key",
                "quota_exhausted",
                "purchase_refused",
                "purchase_pending",
                "attachment_unsupported",
                "attachment_unreadable",
                name="errorcode",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["compare_group_id"],
            ["compare_groups.id"],
            name=op.f("fk_difference_reports_compare_group_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_difference_reports")),
        sa.UniqueConstraint(
            "compare_group_id", name=op.f("uq_difference_reports_compare_group_id")
        ),
    )
    for table, column, referenced_table, ondelete in CYCLIC_FOREIGN_KEYS:
        op.create_foreign_key(
            f"fk_{table}_{column}",
            table,
            referenced_table,
            [column],
            ["id"],
            ondelete=ondelete,
            deferrable=True,
            initially="DEFERRED",
        )


def downgrade() -> None:
    for table, column, _, _ in CYCLIC_FOREIGN_KEYS:
        op.drop_constraint(f"fk_{table}_{column}", table)
    op.drop_table("difference_reports")
    op.drop_table("credit_transactions")
    op.drop_table("reply_attempts")
    op.drop_table("merge_jobs")
    op.drop_table("feedback")
    op.drop_table("compare_groups")
    op.drop_table("attachments")
    op.drop_table("messages")
    op.drop_table("memory_items")
    op.drop_table("branches")
    op.drop_table("conversations")
    op.drop_table("user_sessions")
    op.drop_table("provider_keys")
    op.drop_table("personas")
    op.drop_table("users")
