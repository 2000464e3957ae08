"""Add import jobs"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "import_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "queued", "running", "done", "failed", name="jobstate", native_enum=False, length=40
            ),
            nullable=False,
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
                "purchase_revoked",
                "purchase_account_mismatch",
                "store_unavailable",
                "attachment_unsupported",
                "attachment_unreadable",
                "attachment_empty",
                "attachment_encrypted",
                "attachment_over_limit",
                "import_in_progress",
                "import_unsupported",
                "import_version_unsupported",
                "import_damaged",
                "import_encrypted",
                "import_nested_archive",
                "import_expands_too_far",
                "import_too_deep",
                "import_text_too_long",
                name="errorcode",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("attempt_number", sa.Integer(), nullable=False),
        sa.Column("heartbeat_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("record_count", sa.Integer(), nullable=False),
        sa.Column("progress", sa.Double(), nullable=False),
        sa.Column("imported_count", sa.Integer(), nullable=False),
        sa.Column("extended_count", sa.Integer(), nullable=False),
        sa.Column("message_count", sa.Integer(), nullable=False),
        sa.Column("placeholder_count", sa.Integer(), nullable=False),
        sa.Column("persona_count", sa.Integer(), nullable=False),
        sa.Column("memory_count", sa.Integer(), nullable=False),
        sa.Column("skip_groups", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_import_jobs_user_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_import_jobs")),
    )
    op.create_index(
        op.f("ix_import_jobs_heartbeat_at"),
        "import_jobs",
        ["heartbeat_at"],
        unique=False,
        postgresql_where=sa.text("storage_key IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_import_jobs_user_id_created_at_id"),
        "import_jobs",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_import_jobs_active",
        "import_jobs",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("state IN ('queued', 'running')"),
    )
    op.create_table(
        "conversation_origins",
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "branchlight",
                "chatgpt",
                "claude",
                name="importsource",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("source_id", sa.Text(), nullable=False),
        sa.Column("message_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_conversation_origins_conversation_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_conversation_origins_user_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("conversation_id", name=op.f("pk_conversation_origins")),
    )
    op.create_index(
        op.f("ix_conversation_origins_user_id_source_source_id"),
        "conversation_origins",
        ["user_id", "source", "source_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_conversation_origins_user_id_source_source_id"), table_name="conversation_origins"
    )
    op.drop_table("conversation_origins")
    op.drop_index(
        "uq_import_jobs_active",
        table_name="import_jobs",
        postgresql_where=sa.text("state IN ('queued', 'running')"),
    )
    op.drop_index(op.f("ix_import_jobs_user_id_created_at_id"), table_name="import_jobs")
    op.drop_index(
        op.f("ix_import_jobs_heartbeat_at"),
        table_name="import_jobs",
        postgresql_where=sa.text("storage_key IS NOT NULL"),
    )
    op.drop_table("import_jobs")
