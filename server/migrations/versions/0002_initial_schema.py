"""Initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "businesses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("country", sa.String(length=2), nullable=False),
        sa.Column("currency", sa.String(length=3), nullable=False),
        sa.Column(
            "locale",
            sa.Enum("en", "pt-BR", "es", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("ad_account_linked", sa.Boolean(), nullable=False),
        sa.Column("reminders_enabled", sa.Boolean(), nullable=False),
        sa.Column("agent_paused", sa.Boolean(), nullable=False),
        sa.Column("agent_url", sa.Text(), nullable=True),
        sa.Column("agent_api_key_hash", sa.Text(), nullable=True),
        sa.Column("agent_signing_secret", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_businesses")),
        sa.UniqueConstraint("agent_api_key_hash", name=op.f("uq_businesses_agent_api_key_hash")),
    )
    op.create_table(
        "provider_accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("session_key", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_provider_accounts")),
        sa.UniqueConstraint("email", name=op.f("uq_provider_accounts_email")),
        sa.UniqueConstraint("session_key", name=op.f("uq_provider_accounts_session_key")),
    )
    op.create_table(
        "webhook_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("fingerprint", sa.Text(), nullable=False),
        sa.Column(
            "channel",
            sa.Enum(
                "whatsapp", "instagram", "messenger", name="channel", native_enum=False, length=40
            ),
            nullable=True,
        ),
        sa.Column("account_id", sa.Text(), nullable=True),
        sa.Column("contact_id", sa.Text(), nullable=True),
        sa.Column("payload", sa.Text(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "processed",
                "failed",
                name="webhookeventstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_webhook_events")),
        sa.UniqueConstraint("fingerprint", name=op.f("uq_webhook_events_fingerprint")),
    )
    op.create_index(
        op.f("ix_webhook_events_account_id_contact_id_state_sequence_number"),
        "webhook_events",
        ["account_id", "contact_id", "state", "sequence_number"],
        unique=False,
        postgresql_where="contact_id IS NOT NULL",
    )
    op.create_index(
        op.f("ix_webhook_events_state_next_attempt_at"),
        "webhook_events",
        ["state", "next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "ad_spend_days",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("campaign", sa.Text(), nullable=False),
        sa.Column("spend", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("currency", sa.String(length=3), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_ad_spend_days_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ad_spend_days")),
        sa.UniqueConstraint(
            "business_id",
            "date",
            "campaign",
            name=op.f("uq_ad_spend_days_business_id_date_campaign"),
        ),
    )
    op.create_table(
        "ads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("ad_id", sa.Text(), nullable=False),
        sa.Column("campaign", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_ads_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ads")),
        sa.UniqueConstraint("business_id", "ad_id", name=op.f("uq_ads_business_id_ad_id")),
    )
    op.create_table(
        "channel_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column(
            "channel",
            sa.Enum(
                "whatsapp", "instagram", "messenger", name="channel", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("account_id", sa.Text(), nullable=False),
        sa.Column("whatsapp_business_account_id", sa.Text(), nullable=True),
        sa.Column("access_token", sa.Text(), nullable=False),
        sa.Column("is_connected", sa.Boolean(), nullable=False),
        sa.Column("is_human_agent_approved", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_channel_links_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_channel_links")),
        sa.UniqueConstraint(
            "channel", "account_id", name=op.f("uq_channel_links_channel_account_id")
        ),
    )
    op.create_index(
        op.f("ix_channel_links_business_id"), "channel_links", ["business_id"], unique=False
    )
    op.create_table(
        "clients",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "search_name",
            sa.Text(),
            sa.Computed("build_search_name(name)", persisted=True),
            nullable=False,
        ),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("reminders_opted_out", sa.Boolean(), nullable=False),
        sa.Column("is_lead", sa.Boolean(), nullable=False),
        sa.Column("source", sa.Text(), nullable=True),
        sa.Column(
            "source_channel",
            sa.Enum(
                "whatsapp", "instagram", "messenger", name="channel", native_enum=False, length=40
            ),
            nullable=True,
        ),
        sa.Column("ad_id", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_clients_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_clients")),
        sa.UniqueConstraint("business_id", "phone", name=op.f("uq_clients_business_id_phone")),
    )
    op.create_index(
        op.f("ix_clients_business_id_created_at"),
        "clients",
        ["business_id", "created_at"],
        unique=False,
        postgresql_where=sa.text("is_lead"),
    )
    op.create_index(
        op.f("ix_clients_business_id_created_at_id"),
        "clients",
        ["business_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_clients_phone"),
        "clients",
        ["phone"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"phone": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_clients_search_name"),
        "clients",
        ["search_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.create_table(
        "professionals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_professionals_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_professionals")),
    )
    op.create_index(
        op.f("ix_professionals_business_id"), "professionals", ["business_id"], unique=False
    )
    op.create_table(
        "saved_replies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_saved_replies_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_replies")),
    )
    op.create_index(
        op.f("ix_saved_replies_business_id"), "saved_replies", ["business_id"], unique=False
    )
    op.create_table(
        "services",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("duration_minutes", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_services_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_services")),
        sa.UniqueConstraint("business_id", "name", name=op.f("uq_services_business_id_name")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("owner", "staff", name="userrole", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "language",
            sa.Enum("en", "pt-BR", "es", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("notify_waiting", sa.Boolean(), nullable=False),
        sa.Column("notify_agent_booking", sa.Boolean(), nullable=False),
        sa.Column("notify_summary", sa.Boolean(), nullable=False),
        sa.Column("summary_time", sa.Time(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_users_business_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_business_id"), "users", ["business_id"], unique=False)
    op.create_table(
        "analyst_queries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("question", sa.Text(), nullable=False),
        sa.Column("answer", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "metric_query",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_analyst_queries_business_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_analyst_queries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_analyst_queries")),
    )
    op.create_index(
        op.f("ix_analyst_queries_user_id_sequence_number"),
        "analyst_queries",
        ["user_id", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "authorization_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("code_challenge", sa.Text(), nullable=False),
        sa.Column("redirect_uri", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_authorization_codes_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_authorization_codes")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_authorization_codes_code_hash")),
    )
    op.create_index(
        op.f("ix_authorization_codes_user_id"), "authorization_codes", ["user_id"], unique=False
    )
    op.create_table(
        "bookings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("professional_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("attendee_name", sa.Text(), nullable=True),
        sa.Column("service", sa.Text(), nullable=True),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "scheduled",
                "attended",
                "no_show",
                "cancelled",
                name="bookingstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "created_by",
            sa.Enum("agent", "staff", name="actorkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("created_by_user_id", sa.Uuid(), nullable=True),
        sa.Column("cancel_reason", sa.Text(), nullable=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("rescheduled_from", sa.DateTime(timezone=True), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("request_hash", sa.Text(), nullable=True),
        sa.Column("notice_message_id", sa.Uuid(), nullable=True),
        sa.Column("reminder_message_id", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        postgresql.ExcludeConstraint(
            (sa.column("professional_id"), "="),
            (sa.text("tstzrange(starts_at, ends_at)"), "&&"),
            where=sa.text("status <> 'cancelled'"),
            using="gist",
            name="ex_bookings_overlap",
        ),
        sa.CheckConstraint("ends_at > starts_at", name=op.f("ck_bookings_end_after_start")),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_bookings_business_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["client_id"], ["clients.id"], name=op.f("fk_bookings_client_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["created_by_user_id"], ["users.id"], name=op.f("fk_bookings_created_by_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["professional_id"], ["professionals.id"], name=op.f("fk_bookings_professional_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bookings")),
        sa.UniqueConstraint(
            "business_id", "idempotency_key", name=op.f("uq_bookings_business_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_bookings_business_id_cancelled_at"),
        "bookings",
        ["business_id", "cancelled_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_bookings_business_id_created_at"),
        "bookings",
        ["business_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_bookings_business_id_starts_at"),
        "bookings",
        ["business_id", "starts_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_bookings_client_id_starts_at"),
        "bookings",
        ["client_id", "starts_at"],
        unique=False,
    )
    op.create_table(
        "client_identities",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column(
            "channel",
            sa.Enum(
                "whatsapp", "instagram", "messenger", name="channel", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("whatsapp_user_id", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_client_identities_business_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["client_id"],
            ["clients.id"],
            name=op.f("fk_client_identities_client_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_client_identities")),
        sa.UniqueConstraint(
            "business_id",
            "channel",
            "external_id",
            name=op.f("uq_client_identities_business_id_channel_external_id"),
        ),
    )
    op.create_index(
        op.f("ix_client_identities_business_id_whatsapp_user_id"),
        "client_identities",
        ["business_id", "whatsapp_user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_client_identities_client_id"), "client_identities", ["client_id"], unique=False
    )
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "audio",
                "image",
                "video",
                "document",
                name="mediakind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "processing", "ready", "failed", name="mediastate", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "corrupt",
                "too_large",
                "unavailable",
                name="mediafailurereason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("storage_key", sa.Text(), nullable=True),
        sa.Column("thumbnail_key", sa.Text(), nullable=True),
        sa.Column("external_url", sa.Text(), nullable=True),
        sa.Column("mime_type", sa.Text(), nullable=True),
        sa.Column("file_name", sa.Text(), nullable=True),
        sa.Column("size_bytes", sa.Integer(), nullable=True),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("duration_sec", sa.Integer(), nullable=True),
        sa.Column("waveform", sa.ARRAY(sa.SmallInteger()), nullable=True),
        sa.Column("channel_link_id", sa.Uuid(), nullable=True),
        sa.Column("download_reference", sa.Text(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("cleanup_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_media_business_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["channel_link_id"], ["channel_links.id"], name=op.f("fk_media_channel_link_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
    )
    op.create_index(
        op.f("ix_media_cleanup_at"),
        "media",
        ["cleanup_at"],
        unique=False,
        postgresql_where="cleanup_at IS NOT NULL",
    )
    op.create_index(
        op.f("ix_media_next_attempt_at"),
        "media",
        ["next_attempt_at"],
        unique=False,
        postgresql_where="state = 'processing'",
    )
    op.create_table(
        "message_templates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("channel_link_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("header_text", sa.Text(), nullable=True),
        sa.Column("body_text", sa.Text(), nullable=False),
        sa.Column("footer_text", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_message_templates_business_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["channel_link_id"],
            ["channel_links.id"],
            name=op.f("fk_message_templates_channel_link_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_message_templates")),
        sa.UniqueConstraint(
            "channel_link_id",
            "name",
            "language",
            name=op.f("uq_message_templates_channel_link_id_name_language"),
        ),
    )
    op.create_table(
        "password_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_password_links_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_password_links")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_password_links_token_hash")),
    )
    op.create_index(op.f("ix_password_links_user_id"), "password_links", ["user_id"], unique=False)
    op.create_table(
        "time_blocks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("professional_id", sa.Uuid(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("ends_at > starts_at", name=op.f("ck_time_blocks_end_after_start")),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_time_blocks_business_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["professional_id"],
            ["professionals.id"],
            name=op.f("fk_time_blocks_professional_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_time_blocks")),
    )
    op.create_index(
        op.f("ix_time_blocks_business_id_ends_at"),
        "time_blocks",
        ["business_id", "ends_at"],
        unique=False,
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
        sa.UniqueConstraint("push_token", name=op.f("uq_user_sessions_push_token")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "work_intervals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("professional_id", sa.Uuid(), nullable=False),
        sa.Column("weekday", sa.Integer(), nullable=False),
        sa.Column("start_time", sa.Time(), nullable=False),
        sa.Column("end_time", sa.Time(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("end_time > start_time", name=op.f("ck_work_intervals_end_after_start")),
        sa.CheckConstraint("weekday BETWEEN 1 AND 7", name=op.f("ck_work_intervals_iso_weekday")),
        sa.ForeignKeyConstraint(
            ["professional_id"],
            ["professionals.id"],
            name=op.f("fk_work_intervals_professional_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_work_intervals")),
    )
    op.create_index(
        op.f("ix_work_intervals_professional_id"),
        "work_intervals",
        ["professional_id"],
        unique=False,
    )
    op.create_table(
        "booking_changes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "created",
                "rescheduled",
                "cancelled",
                "attended",
                "no_show",
                "attendance_undone",
                name="bookingchangekind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "actor",
            sa.Enum("agent", "staff", name="actorkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "channel",
            sa.Enum(
                "whatsapp", "instagram", "messenger", name="channel", native_enum=False, length=40
            ),
            nullable=True,
        ),
        sa.Column("previous_start", sa.DateTime(timezone=True), nullable=True),
        sa.Column("previous_professional_name", sa.Text(), nullable=True),
        sa.Column("previous_duration_minutes", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"],
            ["bookings.id"],
            name=op.f("fk_booking_changes_booking_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_booking_changes_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_booking_changes")),
    )
    op.create_index(
        op.f("ix_booking_changes_booking_id"), "booking_changes", ["booking_id"], unique=False
    )
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("client_search_name", sa.Text(), nullable=False),
        sa.Column("client_identity_id", sa.Uuid(), nullable=False),
        sa.Column("channel_link_id", sa.Uuid(), nullable=False),
        sa.Column(
            "channel",
            sa.Enum(
                "whatsapp", "instagram", "messenger", name="channel", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column(
            "handler",
            sa.Enum("agent", "human", name="conversationhandler", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("assigned_user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "open", "waiting", "closed", name="conversationstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("needs_attention", sa.Boolean(), nullable=False),
        sa.Column("is_missed", sa.Boolean(), nullable=False),
        sa.Column("waiting_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "escalation_cause",
            sa.Enum(
                "agent_request",
                "agent_timeout",
                "agent_paused",
                "staff_timeout",
                name="escalationcause",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("escalation_reason", sa.Text(), nullable=True),
        sa.Column("escalation_summary", sa.Text(), nullable=True),
        sa.Column("is_unanswered", sa.Boolean(), nullable=False),
        sa.Column("answer_expected_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reply_timeout_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reopened_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_message_id", sa.Uuid(), nullable=True),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_client_message_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("unread_count", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["assigned_user_id"], ["users.id"], name=op.f("fk_conversations_assigned_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_conversations_business_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["channel_link_id"], ["channel_links.id"], name=op.f("fk_conversations_channel_link_id")
        ),
        sa.ForeignKeyConstraint(
            ["client_id"],
            ["clients.id"],
            name=op.f("fk_conversations_client_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["client_identity_id"],
            ["client_identities.id"],
            name=op.f("fk_conversations_client_identity_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
        sa.UniqueConstraint(
            "client_identity_id",
            "channel_link_id",
            name=op.f("uq_conversations_client_identity_id_channel_link_id"),
        ),
    )
    op.create_index(
        op.f("ix_conversations_business_id_handler_last_message_at_id"),
        "conversations",
        ["business_id", "handler", "last_message_at", "id"],
        unique=False,
        postgresql_where="status <> 'closed'",
    )
    op.create_index(
        op.f("ix_conversations_business_id_last_message_at_id"),
        "conversations",
        ["business_id", "last_message_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_conversations_business_id_status_last_message_at_id"),
        "conversations",
        ["business_id", "status", "last_message_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_conversations_client_id"), "conversations", ["client_id"], unique=False
    )
    op.create_index(
        op.f("ix_conversations_client_search_name"),
        "conversations",
        ["client_search_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"client_search_name": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 128},
    )
    op.create_index(
        op.f("ix_conversations_last_message_at"),
        "conversations",
        ["last_message_at"],
        unique=False,
        postgresql_where="status <> 'closed'",
    )
    op.create_index(
        "ix_conversations_missed",
        "conversations",
        ["business_id"],
        unique=False,
        postgresql_where="is_missed",
    )
    op.create_index(
        op.f("ix_conversations_reply_timeout_started_at"),
        "conversations",
        ["reply_timeout_started_at"],
        unique=False,
        postgresql_where="is_unanswered AND NOT needs_attention",
    )
    op.create_table(
        "socket_connections",
        sa.Column("socket_id", sa.Text(), nullable=False),
        sa.Column("user_session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_session_id"],
            ["user_sessions.id"],
            name=op.f("fk_socket_connections_user_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("socket_id", name=op.f("pk_socket_connections")),
    )
    op.create_index(
        op.f("ix_socket_connections_user_session_id"),
        "socket_connections",
        ["user_session_id"],
        unique=False,
    )
    op.create_table(
        "visits",
        sa.Column("user_session_id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Text(), nullable=False),
        sa.Column("baseline", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_session_id"],
            ["user_sessions.id"],
            name=op.f("fk_visits_user_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_session_id", name=op.f("pk_visits")),
    )
    op.create_table(
        "conversation_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "escalated",
                "taken_over",
                "returned",
                "closed",
                "booked",
                "rescheduled",
                "cancelled",
                "note",
                name="conversationeventkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("booking_id", sa.Uuid(), nullable=True),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column(
            "escalation_cause",
            sa.Enum(
                "agent_request",
                "agent_timeout",
                "agent_paused",
                "staff_timeout",
                name="escalationcause",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"],
            ["bookings.id"],
            name=op.f("fk_conversation_events_booking_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_conversation_events_business_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_conversation_events_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_conversation_events_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversation_events")),
        sa.UniqueConstraint(
            "conversation_id",
            "idempotency_key",
            name=op.f("uq_conversation_events_conversation_id_idempotency_key"),
        ),
    )
    op.create_index(
        op.f("ix_conversation_events_booking_id"),
        "conversation_events",
        ["booking_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_conversation_events_business_id_kind_created_at"),
        "conversation_events",
        ["business_id", "kind", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_conversation_events_conversation_id_created_at"),
        "conversation_events",
        ["conversation_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "emails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("text_body", sa.Text(), nullable=False),
        sa.Column("html_body", sa.Text(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=True),
        sa.Column(
            "state",
            sa.Enum("pending", "sent", "failed", name="emailstate", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_emails_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_emails")),
    )
    op.create_index(op.f("ix_emails_conversation_id"), "emails", ["conversation_id"], unique=False)
    op.create_index(op.f("ix_emails_created_at"), "emails", ["created_at"], unique=False)
    op.create_index(
        op.f("ix_emails_state_next_attempt_at"),
        "emails",
        ["state", "next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "sender",
            sa.Enum("client", "agent", "staff", name="messagesender", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "text",
                "audio",
                "image",
                "video",
                "document",
                "location",
                "unsupported",
                name="messagekind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("media_id", sa.Uuid(), nullable=True),
        sa.Column("latitude", sa.Double(), nullable=True),
        sa.Column("longitude", sa.Double(), nullable=True),
        sa.Column(
            "template", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("reaction", sa.Text(), nullable=True),
        sa.Column("quoted_message_id", sa.Uuid(), nullable=True),
        sa.Column("story_url", sa.Text(), nullable=True),
        sa.Column("is_automated", sa.Boolean(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "delivery_state",
            sa.Enum(
                "pending",
                "sent",
                "delivered",
                "failed",
                name="deliverystate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "reply_window_closed",
                "recipient_unreachable",
                "content_rejected",
                "media_rejected",
                "media_not_ready",
                "channel_disconnected",
                "account_restricted",
                "channel_unavailable",
                "outcome_unknown",
                "taken_over",
                "booking_changed",
                name="failurereason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("channel_message_id", sa.Text(), nullable=True),
        sa.Column("dispatch_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_messages_booking_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_messages_business_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_messages_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["media_id"], ["media.id"], name=op.f("fk_messages_media_id")),
        sa.ForeignKeyConstraint(
            ["quoted_message_id"],
            ["messages.id"],
            name=op.f("fk_messages_quoted_message_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_messages_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "channel_message_id",
            "conversation_id",
            name=op.f("uq_messages_channel_message_id_conversation_id"),
        ),
        sa.UniqueConstraint(
            "conversation_id",
            "idempotency_key",
            name=op.f("uq_messages_conversation_id_idempotency_key"),
        ),
    )
    op.create_index(
        op.f("ix_messages_booking_id"),
        "messages",
        ["booking_id"],
        unique=False,
        postgresql_where="booking_id IS NOT NULL",
    )
    op.create_index(
        op.f("ix_messages_conversation_id_sent_at_sequence_number"),
        "messages",
        ["conversation_id", "sent_at", "sequence_number"],
        unique=False,
    )
    op.create_index(
        "ix_messages_from_client",
        "messages",
        ["business_id", "sent_at"],
        unique=False,
        postgresql_include=["conversation_id"],
        postgresql_where="sender = 'client'",
    )
    op.create_index(op.f("ix_messages_media_id"), "messages", ["media_id"], unique=False)
    op.create_index(
        "ix_messages_pending",
        "messages",
        ["conversation_id"],
        unique=False,
        postgresql_where="delivery_state = 'pending'",
    )
    op.create_index(
        op.f("ix_messages_quoted_message_id"),
        "messages",
        ["quoted_message_id"],
        unique=False,
        postgresql_where="quoted_message_id IS NOT NULL",
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "client_waiting",
                "client_message",
                "agent_booking",
                "morning_summary",
                name="notificationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=True),
        sa.Column("booking_id", sa.Uuid(), nullable=True),
        sa.Column("summary_date", sa.Date(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_withdrawn", sa.Boolean(), nullable=False),
        sa.Column("acknowledged_session_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("email_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"],
            ["bookings.id"],
            name=op.f("fk_notifications_booking_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_notifications_business_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_notifications_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sa.UniqueConstraint(
            "user_id", "summary_date", name=op.f("uq_notifications_user_id_summary_date")
        ),
    )
    op.create_index(
        op.f("ix_notifications_booking_id"), "notifications", ["booking_id"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_conversation_id_is_withdrawn"),
        "notifications",
        ["conversation_id", "is_withdrawn"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_email_due_at"),
        "notifications",
        ["email_due_at"],
        unique=False,
        postgresql_where="email_due_at IS NOT NULL",
    )
    op.create_index(
        op.f("ix_notifications_expires_at"), "notifications", ["expires_at"], unique=False
    )
    op.create_table(
        "agent_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "message.received",
                "conversation.taken_over",
                "conversation.returned",
                name="agenteventkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column("instruction", sa.Text(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "delivered",
                "failed",
                name="agenteventstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_agent_events_business_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_agent_events_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["messages.id"],
            name=op.f("fk_agent_events_message_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_agent_events")),
    )
    op.create_index(
        op.f("ix_agent_events_conversation_id"), "agent_events", ["conversation_id"], unique=False
    )
    op.create_index(
        op.f("ix_agent_events_created_at"), "agent_events", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_agent_events_message_id"), "agent_events", ["message_id"], unique=False
    )
    op.create_index(
        op.f("ix_agent_events_state_next_attempt_at"),
        "agent_events",
        ["state", "next_attempt_at"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_agent_events_state_next_attempt_at"), table_name="agent_events")
    op.drop_index(op.f("ix_agent_events_message_id"), table_name="agent_events")
    op.drop_index(op.f("ix_agent_events_created_at"), table_name="agent_events")
    op.drop_index(op.f("ix_agent_events_conversation_id"), table_name="agent_events")
    op.drop_table("agent_events")
    op.drop_index(op.f("ix_notifications_expires_at"), table_name="notifications")
    op.drop_index(
        op.f("ix_notifications_email_due_at"),
        table_name="notifications",
        postgresql_where="email_due_at IS NOT NULL",
    )
    op.drop_index(op.f("ix_notifications_conversation_id_is_withdrawn"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_booking_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(
        op.f("ix_messages_quoted_message_id"),
        table_name="messages",
        postgresql_where="quoted_message_id IS NOT NULL",
    )
    op.drop_index(
        "ix_messages_pending", table_name="messages", postgresql_where="delivery_state = 'pending'"
    )
    op.drop_index(op.f("ix_messages_media_id"), table_name="messages")
    op.drop_index(
        "ix_messages_from_client",
        table_name="messages",
        postgresql_include=["conversation_id"],
        postgresql_where="sender = 'client'",
    )
    op.drop_index(
        op.f("ix_messages_conversation_id_sent_at_sequence_number"), table_name="messages"
    )
    op.drop_index(
        op.f("ix_messages_booking_id"),
        table_name="messages",
        postgresql_where="booking_id IS NOT NULL",
    )
    op.drop_table("messages")
    op.drop_index(op.f("ix_emails_state_next_attempt_at"), table_name="emails")
    op.drop_index(op.f("ix_emails_created_at"), table_name="emails")
    op.drop_index(op.f("ix_emails_conversation_id"), table_name="emails")
    op.drop_table("emails")
    op.drop_index(
        op.f("ix_conversation_events_conversation_id_created_at"), table_name="conversation_events"
    )
    op.drop_index(
        op.f("ix_conversation_events_business_id_kind_created_at"), table_name="conversation_events"
    )
    op.drop_index(op.f("ix_conversation_events_booking_id"), table_name="conversation_events")
    op.drop_table("conversation_events")
    op.drop_table("visits")
    op.drop_index(op.f("ix_socket_connections_user_session_id"), table_name="socket_connections")
    op.drop_table("socket_connections")
    op.drop_index(
        op.f("ix_conversations_reply_timeout_started_at"),
        table_name="conversations",
        postgresql_where="is_unanswered AND NOT needs_attention",
    )
    op.drop_index(
        "ix_conversations_missed", table_name="conversations", postgresql_where="is_missed"
    )
    op.drop_index(
        op.f("ix_conversations_last_message_at"),
        table_name="conversations",
        postgresql_where="status <> 'closed'",
    )
    op.drop_index(
        op.f("ix_conversations_client_search_name"),
        table_name="conversations",
        postgresql_using="gin",
        postgresql_ops={"client_search_name": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 128},
    )
    op.drop_index(op.f("ix_conversations_client_id"), table_name="conversations")
    op.drop_index(
        op.f("ix_conversations_business_id_status_last_message_at_id"), table_name="conversations"
    )
    op.drop_index(
        op.f("ix_conversations_business_id_last_message_at_id"), table_name="conversations"
    )
    op.drop_index(
        op.f("ix_conversations_business_id_handler_last_message_at_id"),
        table_name="conversations",
        postgresql_where="status <> 'closed'",
    )
    op.drop_table("conversations")
    op.drop_index(op.f("ix_booking_changes_booking_id"), table_name="booking_changes")
    op.drop_table("booking_changes")
    op.drop_index(op.f("ix_work_intervals_professional_id"), table_name="work_intervals")
    op.drop_table("work_intervals")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_index(op.f("ix_time_blocks_business_id_ends_at"), table_name="time_blocks")
    op.drop_table("time_blocks")
    op.drop_index(op.f("ix_password_links_user_id"), table_name="password_links")
    op.drop_table("password_links")
    op.drop_table("message_templates")
    op.drop_index(
        op.f("ix_media_next_attempt_at"),
        table_name="media",
        postgresql_where="state = 'processing'",
    )
    op.drop_index(
        op.f("ix_media_cleanup_at"), table_name="media", postgresql_where="cleanup_at IS NOT NULL"
    )
    op.drop_table("media")
    op.drop_index(op.f("ix_client_identities_client_id"), table_name="client_identities")
    op.drop_index(
        op.f("ix_client_identities_business_id_whatsapp_user_id"), table_name="client_identities"
    )
    op.drop_table("client_identities")
    op.drop_index(op.f("ix_bookings_client_id_starts_at"), table_name="bookings")
    op.drop_index(op.f("ix_bookings_business_id_starts_at"), table_name="bookings")
    op.drop_index(op.f("ix_bookings_business_id_created_at"), table_name="bookings")
    op.drop_index(op.f("ix_bookings_business_id_cancelled_at"), table_name="bookings")
    op.drop_table("bookings")
    op.drop_index(op.f("ix_authorization_codes_user_id"), table_name="authorization_codes")
    op.drop_table("authorization_codes")
    op.drop_index(op.f("ix_analyst_queries_user_id_sequence_number"), table_name="analyst_queries")
    op.drop_table("analyst_queries")
    op.drop_index(op.f("ix_users_business_id"), table_name="users")
    op.drop_table("users")
    op.drop_table("services")
    op.drop_index(op.f("ix_saved_replies_business_id"), table_name="saved_replies")
    op.drop_table("saved_replies")
    op.drop_index(op.f("ix_professionals_business_id"), table_name="professionals")
    op.drop_table("professionals")
    op.drop_index(
        op.f("ix_clients_search_name"),
        table_name="clients",
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.drop_index(
        op.f("ix_clients_phone"),
        table_name="clients",
        postgresql_using="gin",
        postgresql_ops={"phone": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_clients_business_id_created_at_id"), table_name="clients")
    op.drop_index(
        op.f("ix_clients_business_id_created_at"),
        table_name="clients",
        postgresql_where=sa.text("is_lead"),
    )
    op.drop_table("clients")
    op.drop_index(op.f("ix_channel_links_business_id"), table_name="channel_links")
    op.drop_table("channel_links")
    op.drop_table("ads")
    op.drop_table("ad_spend_days")
    op.drop_index(op.f("ix_webhook_events_state_next_attempt_at"), table_name="webhook_events")
    op.drop_index(
        op.f("ix_webhook_events_account_id_contact_id_state_sequence_number"),
        table_name="webhook_events",
        postgresql_where="contact_id IS NOT NULL",
    )
    op.drop_table("webhook_events")
    op.drop_table("provider_accounts")
    op.drop_table("businesses")
