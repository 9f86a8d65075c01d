import type { MigrationInterface, QueryRunner } from 'typeorm';

export class InitialSchema1799280000000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE "sessions" (
        "id" uuid NOT NULL DEFAULT gen_random_uuid(),
        "user_id" uuid NOT NULL,
        "token_hash" text NOT NULL,
        "last_used_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "UQ_abaa9e068cdd390bc5210f79884" UNIQUE ("token_hash"),
        CONSTRAINT "PK_3238ef96f18b355b671619111bc" PRIMARY KEY ("id")
      );
      CREATE INDEX "sessions_of_user" ON "sessions"  ("user_id");
      CREATE TABLE "sign_in_codes" (
        "recipient_hash" text NOT NULL,
        "code_hash" text NOT NULL,
        "tries_left" smallint NOT NULL,
        "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_dbaa09d74fe20e7857a641c3bfa" PRIMARY KEY ("recipient_hash")
      );
      CREATE TABLE "users" (
        "id" uuid NOT NULL DEFAULT gen_random_uuid(),
        "email" text,
        "phone" text,
        "role" text NOT NULL DEFAULT 'owner',
        "shop_id" uuid,
        "display_name" text NOT NULL DEFAULT '',
        "locale" text NOT NULL DEFAULT 'ko',
        "district" text,
        "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "UQ_97672ac88f789774dd47f7c8be3" UNIQUE ("email"),
        CONSTRAINT "UQ_a000cca60bcf04454e727699490" UNIQUE ("phone"),
        CONSTRAINT "users_can_sign_in" CHECK (email IS NOT NULL OR phone IS NOT NULL),
        CONSTRAINT "PK_a3ffb1c0c8416b9fc6f907b7433" PRIMARY KEY ("id")
      );
      CREATE INDEX "users_of_shop" ON "users"  ("shop_id") WHERE shop_id IS NOT NULL;
      CREATE INDEX "users_staff" ON "users"  ("role") WHERE role <> 'owner';
      CREATE TABLE "bookings" (
        "id" uuid NOT NULL DEFAULT gen_random_uuid(),
        "shop_id" uuid NOT NULL,
        "vehicle_id" uuid,
        "owner_id" uuid,
        "slot_start" TIMESTAMP WITH TIME ZONE NOT NULL,
        "services" text array NOT NULL,
        "service_items" jsonb NOT NULL,
        "note" text,
        "status" text NOT NULL DEFAULT 'requested',
        "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        "answer_by" TIMESTAMP WITH TIME ZONE NOT NULL,
        "confirmed_at" TIMESTAMP WITH TIME ZONE,
        "ended_at" TIMESTAMP WITH TIME ZONE,
        "ended_by" text,
        "reason" text,
        CONSTRAINT "PK_bee6805982cc1e248e94ce94957" PRIMARY KEY ("id")
      );
      CREATE INDEX "bookings_of_vehicle" ON "bookings"  ("vehicle_id");
      CREATE INDEX "bookings_awaiting_answer" ON "bookings"  ("answer_by") WHERE status = 'requested';
      CREATE INDEX "bookings_of_owner" ON "bookings"  ("owner_id", "slot_start", "id");
      CREATE INDEX "bookings_of_shop" ON "bookings"  ("shop_id", "slot_start", "id");
      CREATE UNIQUE INDEX "bookings_one_per_slot" ON "bookings"  ("shop_id", "slot_start") WHERE status IN ('requested', 'confirmed');
      CREATE TABLE "blocked_slots" (
        "shop_id" uuid NOT NULL,
        "slot_start" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_9aa7c56c9426b255f5de59bb0be" PRIMARY KEY ("shop_id", "slot_start")
      );
      CREATE TABLE "models" (
        "key" text NOT NULL,
        "maker" text NOT NULL,
        "name" text NOT NULL,
        "maker_en" text,
        "name_en" text,
        "aliases" text array NOT NULL DEFAULT '{}',
        "body_type" text NOT NULL DEFAULT 'sedan',
        CONSTRAINT "PK_7ee3cc2e1c50793891442062c37" PRIMARY KEY ("key")
      );
      CREATE TABLE "spec_records" (
        "maker" text NOT NULL,
        "model" text NOT NULL,
        "model_key" text,
        "trim" text,
        "year" smallint NOT NULL,
        "fuel_type" text NOT NULL,
        "displacement_cc" integer,
        "battery_kwh" double precision,
        "transmission" text,
        "seats" smallint,
        "plate" text COLLATE "C" NOT NULL,
        CONSTRAINT "PK_77f78d145d182c4b5050e0ff321" PRIMARY KEY ("plate")
      );
      CREATE TABLE "rate_limits" (
        "key" character varying(255) NOT NULL,
        "points" integer NOT NULL DEFAULT '0',
        "expire" bigint,
        CONSTRAINT "PK_8cb6aa4831e3e775ccf370521db" PRIMARY KEY ("key")
      );
      CREATE TABLE "comments" (
        "id" uuid NOT NULL,
        "author_id" uuid,
        "body" text NOT NULL,
        "visibility" text NOT NULL DEFAULT 'visible',
        "flagged_at" TIMESTAMP WITH TIME ZONE,
        "edited" boolean NOT NULL DEFAULT false,
        "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        "post_id" uuid NOT NULL,
        "is_solution" boolean NOT NULL DEFAULT false,
        CONSTRAINT "PK_8bf68bc960f2b69e818bdb90dcb" PRIMARY KEY ("id")
      );
      CREATE INDEX "comments_flagged" ON "comments"  ("flagged_at", "id") WHERE flagged_at IS NOT NULL;
      CREATE UNIQUE INDEX "comments_one_solution" ON "comments"  ("post_id") WHERE is_solution;
      CREATE INDEX "comments_of_author" ON "comments"  ("author_id");
      CREATE INDEX "comments_of_post" ON "comments"  ("post_id", "created_at", "id");
      CREATE TABLE "flags" (
        "id" uuid NOT NULL DEFAULT gen_random_uuid(),
        "post_id" uuid,
        "comment_id" uuid,
        "reporter_id" uuid NOT NULL,
        "reason" text NOT NULL,
        "overruled" boolean NOT NULL DEFAULT false,
        CONSTRAINT "flags_have_one_subject" CHECK ((post_id IS NULL) <> (comment_id IS NULL)),
        CONSTRAINT "PK_ea7e333c92a55de9e9b8d0b9afd" PRIMARY KEY ("id")
      );
      CREATE INDEX "flags_of_reporter" ON "flags"  ("reporter_id");
      CREATE UNIQUE INDEX "flags_of_comment" ON "flags"  ("comment_id", "reporter_id");
      CREATE UNIQUE INDEX "flags_of_post" ON "flags"  ("post_id", "reporter_id");
      CREATE TABLE "blocks" (
        "blocker_id" uuid NOT NULL,
        "blocked_id" uuid NOT NULL,
        CONSTRAINT "PK_806f6a5d38d031cdd868fd5e37e" PRIMARY KEY ("blocker_id", "blocked_id")
      );
      CREATE INDEX "blocks_of_blocked" ON "blocks"  ("blocked_id");
      CREATE TABLE "rules_acceptances" (
        "user_id" uuid NOT NULL,
        "accepted_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_d98aa7177fe4e90a04a6af4c1f0" PRIMARY KEY ("user_id")
      );
      CREATE TABLE "posts" (
        "id" uuid NOT NULL,
        "author_id" uuid,
        "body" text NOT NULL,
        "visibility" text NOT NULL DEFAULT 'visible',
        "flagged_at" TIMESTAMP WITH TIME ZONE,
        "edited" boolean NOT NULL DEFAULT false,
        "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        "title" text NOT NULL,
        "model_key" text,
        "unlisted_model" text,
        "images" text array NOT NULL DEFAULT '{}',
        "search_text" text NOT NULL,
        "search_grams" integer array NOT NULL,
        CONSTRAINT "PK_2829ac61eff60fcec60d7274b9e" PRIMARY KEY ("id")
      );
      CREATE INDEX "posts_search" ON "posts" USING gin ("search_grams");
      CREATE INDEX "posts_flagged" ON "posts"  ("flagged_at", "id") WHERE flagged_at IS NOT NULL;
      CREATE INDEX "posts_of_author" ON "posts"  ("author_id", "created_at", "id");
      CREATE INDEX "posts_of_unlisted_model" ON "posts"  ("unlisted_model", "created_at", "id") WHERE unlisted_model IS NOT NULL;
      CREATE INDEX "posts_of_model" ON "posts"  ("model_key", "created_at", "id") WHERE model_key IS NOT NULL;
      CREATE INDEX "posts_feed" ON "posts"  ("created_at", "id");
      CREATE TABLE "enquiries" (
        "id" uuid NOT NULL,
        "owner_id" uuid NOT NULL,
        "shop_id" uuid NOT NULL,
        "vehicle_id" uuid,
        "mileage_km" integer,
        "contact_phone" text,
        "answered" boolean NOT NULL DEFAULT false,
        "seen" boolean NOT NULL DEFAULT false,
        "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_1516c8a887df94dc119a1db749e" PRIMARY KEY ("id")
      );
      CREATE INDEX "enquiries_of_vehicle" ON "enquiries"  ("vehicle_id");
      CREATE INDEX "enquiries_of_shop" ON "enquiries"  ("shop_id", "updated_at", "id");
      CREATE INDEX "enquiries_of_owner" ON "enquiries"  ("owner_id", "updated_at", "id");
      CREATE TABLE "enquiry_messages" (
        "id" uuid NOT NULL,
        "enquiry_id" uuid NOT NULL,
        "position" BIGSERIAL NOT NULL,
        "author_id" uuid,
        "author_role" text NOT NULL,
        "body" text NOT NULL,
        "images" text array NOT NULL,
        "at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_532b63660000c7a81ad6653db85" PRIMARY KEY ("id")
      );
      CREATE INDEX "enquiry_messages_of_author" ON "enquiry_messages"  ("author_id");
      CREATE INDEX "enquiry_messages_in_order" ON "enquiry_messages"  ("enquiry_id", "position");
      CREATE TABLE "expenses" (
        "id" uuid NOT NULL,
        "vehicle_id" uuid NOT NULL,
        "date" date NOT NULL,
        "category" text NOT NULL,
        "amount_krw" integer NOT NULL,
        "merchant" text,
        "odometer_km" integer,
        "quantity" numeric(7,3),
        "unit" text,
        "full_tank" boolean NOT NULL,
        "missed_previous" boolean NOT NULL,
        "receipt_image_url" text,
        "ocr_confidence" double precision,
        "note" text,
        "service_item_ids" text array NOT NULL,
        "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        "edited_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_94c3ceb17e3140abc9282c20610" PRIMARY KEY ("id")
      );
      CREATE INDEX "expenses_by_receipt" ON "expenses"  ("receipt_image_url") WHERE receipt_image_url IS NOT NULL;
      CREATE INDEX "expenses_with_services" ON "expenses"  ("vehicle_id") WHERE service_item_ids <> '{}';
      CREATE INDEX "expenses_of_vehicle" ON "expenses"  ("vehicle_id", "date", "created_at", "id");
      CREATE TABLE "log_versions" (
        "id" uuid NOT NULL,
        "owner_id" uuid NOT NULL,
        "kind" text NOT NULL,
        "vehicle_ids" uuid array NOT NULL,
        "revision" bigint NOT NULL,
        "edited_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        "capped_edits" jsonb NOT NULL,
        CONSTRAINT "PK_d59f4b6717323522641dacead4a" PRIMARY KEY ("id")
      );
      CREATE INDEX "log_versions_of_owner" ON "log_versions"  ("owner_id", "kind", "revision");
      CREATE TABLE "log_counters" (
        "owner_id" uuid NOT NULL,
        "revision" bigint NOT NULL,
        CONSTRAINT "PK_c75819fc496595097f156c90d04" PRIMARY KEY ("owner_id")
      );
      CREATE TABLE "odometer_entries" (
        "id" uuid NOT NULL,
        "vehicle_id" uuid NOT NULL,
        "date" date NOT NULL,
        "km" integer NOT NULL,
        "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        "edited_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_c5c1d26d2e1b7bdf4383d96573a" PRIMARY KEY ("id")
      );
      CREATE INDEX "odometer_entries_of_vehicle" ON "odometer_entries"  ("vehicle_id", "date", "created_at", "id");
      CREATE TABLE "lookup_reports" (
        "id" uuid NOT NULL DEFAULT gen_random_uuid(),
        "sender_id" uuid NOT NULL,
        "plate" text NOT NULL,
        "returned_model" text NOT NULL,
        "correct_model" text NOT NULL,
        "note" text NOT NULL,
        "image_url" text,
        "status" text NOT NULL DEFAULT 'open',
        "reason" text,
        "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_0c1d60f1fe6045d3db48703c41e" PRIMARY KEY ("id")
      );
      CREATE INDEX "lookup_reports_of_sender" ON "lookup_reports"  ("sender_id");
      CREATE INDEX "lookup_reports_by_time" ON "lookup_reports"  ("created_at", "id");
      CREATE UNIQUE INDEX "lookup_reports_one_open" ON "lookup_reports"  ("sender_id", "plate") WHERE status = 'open';
      CREATE TABLE "service_items" (
        "id" uuid NOT NULL DEFAULT gen_random_uuid(),
        "model_key" text NOT NULL,
        "key" text NOT NULL,
        "name" text NOT NULL,
        "name_en" text,
        "interval_km" integer,
        "interval_months" integer,
        "price_low_krw" integer NOT NULL,
        "price_high_krw" integer NOT NULL,
        "guide_text" text NOT NULL,
        "guide_text_en" text,
        "fuel_types" text array NOT NULL DEFAULT '{}',
        "aliases" text array NOT NULL DEFAULT '{}',
        CONSTRAINT "PK_7383c18e3c8e4956860b117728a" PRIMARY KEY ("id")
      );
      CREATE UNIQUE INDEX "service_items_of_model" ON "service_items"  ("model_key", "key");
      CREATE TABLE "service_marks" (
        "vehicle_id" uuid NOT NULL,
        "key" text NOT NULL,
        "date" date NOT NULL,
        "km" integer,
        CONSTRAINT "PK_41815200658af3d02ccdd38f7f1" PRIMARY KEY ("vehicle_id", "key")
      );
      CREATE TABLE "service_reminders" (
        "vehicle_id" uuid NOT NULL,
        "key" text NOT NULL,
        "last_service" text NOT NULL,
        CONSTRAINT "PK_cfabcd708541a326a81e4853b89" PRIMARY KEY ("vehicle_id", "key", "last_service")
      );
      CREATE TABLE "notifications" (
        "id" uuid NOT NULL,
        "position" BIGSERIAL NOT NULL,
        "user_id" uuid NOT NULL,
        "kind" text NOT NULL,
        "link" text NOT NULL,
        "text" jsonb NOT NULL,
        "read" boolean NOT NULL DEFAULT false,
        "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_6a72c3c0f683f6462415e653c3a" PRIMARY KEY ("id")
      );
      CREATE INDEX "notifications_by_age" ON "notifications"  ("created_at");
      CREATE INDEX "notifications_unread" ON "notifications"  ("user_id", "link") WHERE NOT read;
      CREATE INDEX "notifications_of_user" ON "notifications"  ("user_id", "position");
      CREATE TABLE "muted_notifications" (
        "user_id" uuid NOT NULL,
        "kind" text NOT NULL,
        CONSTRAINT "PK_4e3d2fb8d590d00d032908fa9e7" PRIMARY KEY ("user_id", "kind")
      );
      CREATE TABLE "push_devices" (
        "token" text NOT NULL,
        "user_id" uuid NOT NULL,
        "session_id" uuid NOT NULL,
        CONSTRAINT "PK_f847e055cb2f1c758694dd9b480" PRIMARY KEY ("token")
      );
      CREATE INDEX "push_devices_of_user" ON "push_devices"  ("user_id");
      CREATE INDEX "push_devices_of_session" ON "push_devices"  ("session_id");
      CREATE TABLE "push_deliveries" (
        "id" BIGSERIAL NOT NULL,
        "notification_id" uuid NOT NULL,
        "token" text NOT NULL,
        "receipt_id" text,
        "attempts" integer NOT NULL DEFAULT '0',
        "due_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_5ce22daf7289b2e540fbe06f38e" PRIMARY KEY ("id")
      );
      CREATE INDEX "push_deliveries_of_notification" ON "push_deliveries"  ("notification_id");
      CREATE INDEX "push_deliveries_of_device" ON "push_deliveries"  ("token");
      CREATE INDEX "push_deliveries_due" ON "push_deliveries"  ("due_at");
      CREATE TABLE "photos" (
        "id" uuid NOT NULL,
        "sender_id" uuid,
        "holder_kind" text,
        "holder_id" uuid,
        "vehicle_id" uuid,
        "remove_at" TIMESTAMP WITH TIME ZONE,
        CONSTRAINT "PK_5220c45b8e32d49d767b9b3d725" PRIMARY KEY ("id")
      );
      CREATE INDEX "photos_of_sender" ON "photos"  ("sender_id");
      CREATE INDEX "photos_of_holder" ON "photos"  ("holder_id");
      CREATE INDEX "photos_of_vehicle" ON "photos"  ("vehicle_id");
      CREATE INDEX "photos_to_sweep" ON "photos"  ("remove_at") WHERE remove_at IS NOT NULL;
      CREATE TABLE "question_messages" (
        "id" uuid NOT NULL,
        "question_id" uuid NOT NULL,
        "position" integer NOT NULL,
        "author_id" uuid,
        "author_role" text NOT NULL,
        "body" text NOT NULL,
        "images" text array NOT NULL,
        "urgency" text,
        "cause" text,
        "service_items" jsonb NOT NULL DEFAULT '[]',
        "helpful" boolean NOT NULL DEFAULT false,
        "at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_a993404cbf1ce5331b05ccbb86f" PRIMARY KEY ("id")
      );
      CREATE INDEX "question_messages_of_author" ON "question_messages"  ("author_id");
      CREATE UNIQUE INDEX "question_messages_in_order" ON "question_messages"  ("question_id", "position");
      CREATE TABLE "questions" (
        "id" uuid NOT NULL,
        "owner_id" uuid NOT NULL,
        "vehicle_id" uuid NOT NULL,
        "category" text NOT NULL,
        "body" text NOT NULL,
        "images" text array NOT NULL,
        "occasions" text array NOT NULL,
        "onset" text,
        "lamps" text array NOT NULL,
        "danger_signs" text array NOT NULL,
        "car" jsonb NOT NULL,
        "mileage_km" integer NOT NULL,
        "recent_work" jsonb,
        "status" text NOT NULL,
        "urgency" text,
        "cause" text,
        "resolution" text,
        "closed_by" text,
        "unread" boolean NOT NULL DEFAULT false,
        "claimed_by" uuid,
        "claimed_until" TIMESTAMP WITH TIME ZONE,
        "answered_by" uuid,
        "first_answered_at" TIMESTAMP WITH TIME ZONE,
        "waiting_since" TIMESTAMP WITH TIME ZONE NOT NULL,
        "queued_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        "search_text" text NOT NULL,
        "search_grams" integer array NOT NULL,
        "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_08a6d4b0f49ff300bf3a0ca60ac" PRIMARY KEY ("id")
      );
      CREATE INDEX "questions_of_vehicle" ON "questions"  ("vehicle_id");
      CREATE INDEX "questions_first_answered" ON "questions"  ("first_answered_at");
      CREATE INDEX "questions_search" ON "questions" USING gin ("search_grams");
      CREATE INDEX "questions_answered_by" ON "questions"  ("answered_by", "updated_at", "id");
      CREATE INDEX "questions_claimed_by" ON "questions"  ("claimed_by");
      CREATE INDEX "questions_done" ON "questions"  ("updated_at", "id") WHERE status <> 'open';
      CREATE INDEX "questions_unsafe" ON "questions"  ("status", "queued_at", "id") WHERE danger_signs <> '{}';
      CREATE INDEX "questions_taken" ON "questions"  ("queued_at", "id") WHERE status = 'open' AND (claimed_by IS NOT NULL OR answered_by IS NOT NULL);
      CREATE INDEX "questions_waiting" ON "questions"  ("queued_at", "id") WHERE status = 'open';
      CREATE INDEX "questions_of_owner" ON "questions"  ("owner_id", "updated_at", "id");
      CREATE TABLE "saved_replies" (
        "id" uuid NOT NULL,
        "engineer_id" uuid NOT NULL,
        "body" text NOT NULL,
        "urgency" text,
        "cause" text NOT NULL,
        CONSTRAINT "PK_55af264beda24a4a6daa7f35fe9" PRIMARY KEY ("id")
      );
      CREATE INDEX "saved_replies_of_engineer" ON "saved_replies"  ("engineer_id");
      CREATE TABLE "quotes" (
        "id" uuid NOT NULL,
        "owner_id" uuid NOT NULL,
        "vehicle_id" uuid NOT NULL,
        "car" jsonb NOT NULL,
        "image_url" text,
        "lines" jsonb NOT NULL,
        "vat_included" boolean NOT NULL,
        "shop_name" text NOT NULL,
        "note" text NOT NULL,
        "status" text NOT NULL,
        "reviewer_id" uuid,
        "comment" text,
        "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        "reviewed_at" TIMESTAMP WITH TIME ZONE,
        CONSTRAINT "PK_99a0e8bcbcd8719d3a41f23c263" PRIMARY KEY ("id")
      );
      CREATE INDEX "quotes_of_vehicle" ON "quotes"  ("vehicle_id");
      CREATE INDEX "quotes_of_reviewer" ON "quotes"  ("reviewer_id");
      CREATE INDEX "quote_queue" ON "quotes"  ("status", "created_at", "id");
      CREATE INDEX "quotes_of_owner" ON "quotes"  ("owner_id", "created_at", "id");
      CREATE TABLE "receipt_merchants" (
        "photo_id" uuid NOT NULL,
        "owner_id" uuid NOT NULL,
        "business_number" text NOT NULL,
        "name_read" text,
        CONSTRAINT "PK_2acda88f334daf754ff7d462db8" PRIMARY KEY ("photo_id")
      );
      CREATE INDEX "receipts_of_business" ON "receipt_merchants"  ("owner_id", "business_number");
      CREATE TABLE "shops" (
        "id" uuid NOT NULL DEFAULT gen_random_uuid(),
        "key" text NOT NULL,
        "name" text NOT NULL,
        "lat" double precision NOT NULL,
        "lng" double precision NOT NULL,
        "map_x" double precision NOT NULL,
        "map_y" double precision NOT NULL,
        "district" text NOT NULL,
        "district_en" text,
        "address" text NOT NULL,
        "phone" text NOT NULL,
        "services" text array NOT NULL,
        "trades" text array NOT NULL,
        "certified" boolean NOT NULL,
        "rating" double precision,
        "hours" text NOT NULL,
        CONSTRAINT "PK_3c6aaa6607d287de99815e60b96" PRIMARY KEY ("id")
      );
      CREATE UNIQUE INDEX "shops_by_key" ON "shops"  ("key");
      CREATE INDEX "shops_by_district" ON "shops"  ("district") WHERE certified;
      CREATE TABLE "shop_closed_dates" (
        "shop_id" uuid NOT NULL,
        "date" date NOT NULL,
        CONSTRAINT "PK_341a2d2b05934bceecdfc881efa" PRIMARY KEY ("shop_id", "date")
      );
      CREATE TABLE "shop_districts" (
        "name" text NOT NULL,
        "name_en" text,
        "shop_count" integer NOT NULL,
        CONSTRAINT "PK_0943bacd4b1938279bc3e54ea4e" PRIMARY KEY ("name")
      );
      CREATE TABLE "sales" (
        "id" text NOT NULL,
        "model_key" text NOT NULL,
        "year" smallint NOT NULL,
        "km" integer NOT NULL,
        "sold_on" date NOT NULL,
        "price_krw" integer NOT NULL,
        CONSTRAINT "PK_4f0bc990ae81dba46da680895ea" PRIMARY KEY ("id")
      );
      CREATE INDEX "sales_of_model" ON "sales"  ("model_key", "year", "sold_on", "km", "price_krw");
      CREATE TABLE "value_estimates" (
        "vehicle_id" uuid NOT NULL,
        "id" uuid NOT NULL,
        "model_key" text,
        "year" smallint NOT NULL,
        "mileage_km" integer NOT NULL,
        "low_krw" integer,
        "mid_krw" integer,
        "high_krw" integer,
        "sample_count" integer NOT NULL,
        "median_km" integer,
        "adjustment_percent" double precision,
        "sales" jsonb NOT NULL,
        "computed_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_3148714e055e06339851c1c01a7" PRIMARY KEY ("vehicle_id")
      );
      CREATE TABLE "vehicles" (
        "maker" text NOT NULL,
        "model" text NOT NULL,
        "model_key" text,
        "trim" text,
        "year" smallint NOT NULL,
        "fuel_type" text NOT NULL,
        "displacement_cc" integer,
        "battery_kwh" double precision,
        "transmission" text,
        "seats" smallint,
        "id" uuid NOT NULL DEFAULT gen_random_uuid(),
        "owner_id" uuid NOT NULL,
        "plate" text NOT NULL,
        "spec_source" text NOT NULL,
        "start_odometer_km" integer NOT NULL,
        "start_odometer_date" date NOT NULL,
        "status" text NOT NULL DEFAULT 'active',
        "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_18d8646b59304dce4af3a9e35b6" PRIMARY KEY ("id")
      );
      CREATE INDEX "vehicles_of_owner" ON "vehicles"  ("owner_id");
      CREATE UNIQUE INDEX "vehicles_one_active_plate" ON "vehicles"  ("owner_id", "plate") WHERE status = 'active';
      ALTER TABLE "sessions" ADD CONSTRAINT "FK_085d540d9f418cfbdc7bd55bb19"
        FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "users" ADD CONSTRAINT "FK_39e0ab619d2865a101db749751a"
        FOREIGN KEY ("shop_id") REFERENCES "shops"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "bookings" ADD CONSTRAINT "FK_a9fb0aebe968ad3adf92f90aa23"
        FOREIGN KEY ("shop_id") REFERENCES "shops"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "bookings" ADD CONSTRAINT "FK_314ee41921742fb13c9309e4054"
        FOREIGN KEY ("vehicle_id") REFERENCES "vehicles"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "bookings" ADD CONSTRAINT "FK_32a24ac1c567e59835c157640bb"
        FOREIGN KEY ("owner_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "blocked_slots" ADD CONSTRAINT "FK_0cbd4877b82a8b99c4064c10a46"
        FOREIGN KEY ("shop_id") REFERENCES "shops"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "comments" ADD CONSTRAINT "FK_e6d38899c31997c45d128a8973b"
        FOREIGN KEY ("author_id") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE NO ACTION;
      ALTER TABLE "comments" ADD CONSTRAINT "FK_259bf9825d9d198608d1b46b0b5"
        FOREIGN KEY ("post_id") REFERENCES "posts"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "flags" ADD CONSTRAINT "FK_bf4bf0e8f2e15a2793a541fa573"
        FOREIGN KEY ("post_id") REFERENCES "posts"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "flags" ADD CONSTRAINT "FK_bb192feedb10393d7500f087af6"
        FOREIGN KEY ("comment_id") REFERENCES "comments"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "flags" ADD CONSTRAINT "FK_ce92844f056ed4cae9e92f436fa"
        FOREIGN KEY ("reporter_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "blocks" ADD CONSTRAINT "FK_74f530c6fbffc357047b263818d"
        FOREIGN KEY ("blocker_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "blocks" ADD CONSTRAINT "FK_8aa6c887bed61ad10829450f2f0"
        FOREIGN KEY ("blocked_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "rules_acceptances" ADD CONSTRAINT "FK_d98aa7177fe4e90a04a6af4c1f0"
        FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "posts" ADD CONSTRAINT "FK_312c63be865c81b922e39c2475e"
        FOREIGN KEY ("author_id") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE NO ACTION;
      ALTER TABLE "enquiries" ADD CONSTRAINT "FK_633baa4bfd232cc51fde36f6057"
        FOREIGN KEY ("owner_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "enquiries" ADD CONSTRAINT "FK_13240ed580cfa69fc0a8efe69fc"
        FOREIGN KEY ("shop_id") REFERENCES "shops"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "enquiries" ADD CONSTRAINT "FK_ecae499b76965f0814b9c2aad82"
        FOREIGN KEY ("vehicle_id") REFERENCES "vehicles"("id") ON DELETE SET NULL ON UPDATE NO ACTION;
      ALTER TABLE "enquiry_messages" ADD CONSTRAINT "FK_a549936cce2219d64ccbea09507"
        FOREIGN KEY ("enquiry_id") REFERENCES "enquiries"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "enquiry_messages" ADD CONSTRAINT "FK_1308f23bf8510fc74a61c5fb61a"
        FOREIGN KEY ("author_id") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE NO ACTION;
      ALTER TABLE "expenses" ADD CONSTRAINT "FK_5fc8d9c2e4f6105eb9ccbae8f38"
        FOREIGN KEY ("vehicle_id") REFERENCES "vehicles"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "log_versions" ADD CONSTRAINT "FK_037487668b73d7633f3191aa40e"
        FOREIGN KEY ("owner_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "log_counters" ADD CONSTRAINT "FK_c75819fc496595097f156c90d04"
        FOREIGN KEY ("owner_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "odometer_entries" ADD CONSTRAINT "FK_4069e69b1c593dbd5c66f6aa2d9"
        FOREIGN KEY ("vehicle_id") REFERENCES "vehicles"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "lookup_reports" ADD CONSTRAINT "FK_a18241f0a3594b47a937de1f271"
        FOREIGN KEY ("sender_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "service_items" ADD CONSTRAINT "FK_cbe73afccbeeec3148fab227126"
        FOREIGN KEY ("model_key") REFERENCES "models"("key") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "service_marks" ADD CONSTRAINT "FK_5b595e4e18465deadae496bbe65"
        FOREIGN KEY ("vehicle_id") REFERENCES "vehicles"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "service_reminders" ADD CONSTRAINT "FK_281a52e31804f9922b4ddc79d58"
        FOREIGN KEY ("vehicle_id") REFERENCES "vehicles"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "notifications" ADD CONSTRAINT "FK_9a8a82462cab47c73d25f49261f"
        FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "muted_notifications" ADD CONSTRAINT "FK_5570edc6fd0645418edcd51e1ce"
        FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "push_devices" ADD CONSTRAINT "FK_80fd9275e4f18bf43e5b7008a19"
        FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "push_devices" ADD CONSTRAINT "FK_e81e2c10439c101954632b4e659"
        FOREIGN KEY ("session_id") REFERENCES "sessions"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "push_deliveries" ADD CONSTRAINT "FK_f3d2045af28957113a714e49f94"
        FOREIGN KEY ("notification_id") REFERENCES "notifications"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "push_deliveries" ADD CONSTRAINT "FK_940e68602a0530ff1faa956f245"
        FOREIGN KEY ("token") REFERENCES "push_devices"("token") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "photos" ADD CONSTRAINT "FK_4eb35042dcef62612b21463fb7a"
        FOREIGN KEY ("sender_id") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE NO ACTION;
      ALTER TABLE "question_messages" ADD CONSTRAINT "FK_ce3aaba03f11a9478d807527ee2"
        FOREIGN KEY ("question_id") REFERENCES "questions"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "question_messages" ADD CONSTRAINT "FK_ac1f57da7f4e5f2726544bbc2d1"
        FOREIGN KEY ("author_id") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE NO ACTION;
      ALTER TABLE "questions" ADD CONSTRAINT "FK_996c419e80f925ac7c718bd7fcf"
        FOREIGN KEY ("owner_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "questions" ADD CONSTRAINT "FK_89cce66db653d7422d75f5d3208"
        FOREIGN KEY ("vehicle_id") REFERENCES "vehicles"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "questions" ADD CONSTRAINT "FK_3be17f0508bc9dc0bdbf0961881"
        FOREIGN KEY ("claimed_by") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE NO ACTION;
      ALTER TABLE "questions" ADD CONSTRAINT "FK_ff9ee0feee449c25be21ec38298"
        FOREIGN KEY ("answered_by") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE NO ACTION;
      ALTER TABLE "saved_replies" ADD CONSTRAINT "FK_bac4d385692224558ce28fbcb43"
        FOREIGN KEY ("engineer_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "quotes" ADD CONSTRAINT "FK_4112c117dff46c219eb7adfa98f"
        FOREIGN KEY ("owner_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "quotes" ADD CONSTRAINT "FK_4e8f72aedfdba7c4a682846597b"
        FOREIGN KEY ("vehicle_id") REFERENCES "vehicles"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "quotes" ADD CONSTRAINT "FK_468eaee835d304bf1bb2bdd9dc0"
        FOREIGN KEY ("reviewer_id") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE NO ACTION;
      ALTER TABLE "receipt_merchants" ADD CONSTRAINT "FK_2acda88f334daf754ff7d462db8"
        FOREIGN KEY ("photo_id") REFERENCES "photos"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "receipt_merchants" ADD CONSTRAINT "FK_8e3c287398d9347e439d806c988"
        FOREIGN KEY ("owner_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "shop_closed_dates" ADD CONSTRAINT "FK_34c979034f304e3f7c4b9529156"
        FOREIGN KEY ("shop_id") REFERENCES "shops"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "value_estimates" ADD CONSTRAINT "FK_3148714e055e06339851c1c01a7"
        FOREIGN KEY ("vehicle_id") REFERENCES "vehicles"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "vehicles" ADD CONSTRAINT "FK_490a6fd6eb12a0a64e87b534dd9"
        FOREIGN KEY ("owner_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      CREATE INDEX "shops_by_position" ON "shops" USING gist (point("map_x", "map_y")) WHERE certified;
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP TABLE
        "blocked_slots", "blocks", "bookings", "comments", "enquiries", "enquiry_messages",
        "expenses", "flags", "log_counters", "log_versions", "lookup_reports", "models",
        "muted_notifications", "notifications", "odometer_entries", "photos", "posts",
        "push_deliveries", "push_devices", "question_messages", "questions", "quotes",
        "rate_limits", "receipt_merchants", "rules_acceptances", "sales", "saved_replies",
        "service_items", "service_marks", "service_reminders", "sessions", "shop_closed_dates",
        "shop_districts", "shops", "sign_in_codes", "spec_records", "users", "value_estimates",
        "vehicles";
    `);
  }
}
