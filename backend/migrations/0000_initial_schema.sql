CREATE TYPE "public"."article_category" AS ENUM('buyersGuide', 'ownership', 'history', 'other');--> statement-breakpoint
CREATE TYPE "public"."article_origin" AS ENUM('teledial', 'clubSite');--> statement-breakpoint
CREATE TYPE "public"."contact_method" AS ENUM('email', 'phone', 'message');--> statement-breakpoint
CREATE TYPE "public"."listing_status" AS ENUM('draft', 'active', 'sold', 'withdrawn', 'hidden');--> statement-breakpoint
CREATE TYPE "public"."hero_image_key" AS ENUM('body-928', 'body-s', 'body-s4', 'body-gts');--> statement-breakpoint
CREATE TYPE "public"."profile_role" AS ENUM('member', 'editor');--> statement-breakpoint
CREATE TYPE "public"."push_platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."work_type" AS ENUM('timingBelt', 'waterPump', 'oilChange', 'brakeFluid', 'flexPlateCheck', 'mot', 'fuelHoses', 'brakes', 'tyres', 'suspension', 'gearbox', 'electrics', 'airConditioning', 'bodywork', 'other');--> statement-breakpoint
CREATE TYPE "public"."transmission" AS ENUM('manual', 'auto');--> statement-breakpoint
CREATE TABLE "adverts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sponsor_name" text NOT NULL,
	"headline" text NOT NULL,
	"link_url" text NOT NULL,
	"starts_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"ends_at" timestamp (3) with time zone,
	CONSTRAINT "adverts_sponsor_name_length" CHECK (char_length("adverts"."sponsor_name") between 1 and 40),
	CONSTRAINT "adverts_headline_length" CHECK (char_length("adverts"."headline") between 1 and 60),
	CONSTRAINT "adverts_link_url_https" CHECK ("adverts"."link_url" ~ '^https://[^[:space:]]+$'),
	CONSTRAINT "adverts_ends_after_start" CHECK ("adverts"."ends_at" > "adverts"."starts_at")
);
--> statement-breakpoint
CREATE TABLE "articles" (
	"id" text PRIMARY KEY NOT NULL,
	"origin" "article_origin" NOT NULL,
	"title" text NOT NULL,
	"slug" text NOT NULL,
	"category" "article_category" NOT NULL,
	"excerpt" text NOT NULL,
	"body_html" text NOT NULL,
	"body_hash" text GENERATED ALWAYS AS (md5(body_html)) STORED NOT NULL,
	"body_byte_count" integer GENERATED ALWAYS AS (octet_length(body_html)) STORED NOT NULL,
	"image_url" text,
	"related_model_ids" uuid[] DEFAULT '{}' NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	"fetched_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "article_category_mappings" (
	"site_category" text PRIMARY KEY NOT NULL,
	"category" "article_category" NOT NULL,
	CONSTRAINT "article_category_mappings_site_category_not_blank" CHECK (btrim("article_category_mappings"."site_category") <> '')
);
--> statement-breakpoint
CREATE TABLE "auth_users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	CONSTRAINT "auth_users_email_unique" UNIQUE("email"),
	CONSTRAINT "auth_users_email_lower_case" CHECK ("auth_users"."email" = lower("auth_users"."email"))
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id"),
	CONSTRAINT "blocks_not_self" CHECK ("blocks"."blocker_id" <> "blocks"."blocked_id")
);
--> statement-breakpoint
CREATE TABLE "cars" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"model_id" uuid NOT NULL,
	"year" integer NOT NULL,
	"transmission" "transmission",
	"chassis_no" text,
	"colour_id" uuid,
	"colour_text" text,
	"mileage" integer,
	"notes" text DEFAULT '' NOT NULL,
	"is_public" boolean NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"listed_price_gbp" integer,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "cars_single_colour" CHECK ("cars"."colour_id" is null or "cars"."colour_text" is null),
	CONSTRAINT "cars_mileage_range" CHECK ("cars"."mileage" between 0 and 999999),
	CONSTRAINT "cars_notes_length" CHECK (char_length("cars"."notes") between 0 and 2000)
);
--> statement-breakpoint
CREATE TABLE "car_photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"car_id" uuid NOT NULL,
	"storage_key" uuid NOT NULL,
	"position" integer NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	CONSTRAINT "car_photos_storage_key_unique" UNIQUE("storage_key"),
	CONSTRAINT "car_photos_position_unique" UNIQUE("car_id","position"),
	CONSTRAINT "car_photos_position_range" CHECK ("car_photos"."position" between 0 and 7)
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"venue_name" text NOT NULL,
	"town" text NOT NULL,
	"postcode_area" text NOT NULL,
	"announced_at" timestamp (3) with time zone,
	CONSTRAINT "events_text_not_blank" CHECK (btrim("events"."title") <> '' and btrim("events"."venue_name") <> '' and btrim("events"."town") <> '' and btrim("events"."postcode_area") <> ''),
	CONSTRAINT "events_ends_after_start" CHECK ("events"."ends_at" > "events"."starts_at"),
	CONSTRAINT "events_times_finite" CHECK (isfinite("events"."starts_at") and isfinite("events"."ends_at"))
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"car_id" uuid NOT NULL,
	"status" "listing_status" DEFAULT 'draft' NOT NULL,
	"price_gbp" integer NOT NULL,
	"location_area" text NOT NULL,
	"contact_method" "contact_method" NOT NULL,
	"contact_value" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"published_at" timestamp (3) with time zone,
	"ends_at" timestamp (3) with time zone,
	"announced_at" timestamp (3) with time zone,
	"reminder_sent_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "listings_price_range" CHECK ("listings"."price_gbp" between 100 and 10000000),
	CONSTRAINT "listings_text_not_blank" CHECK (btrim("listings"."location_area") <> '' and btrim("listings"."contact_value") <> ''),
	CONSTRAINT "listings_description_length" CHECK (char_length("listings"."description") between 0 and 4000),
	CONSTRAINT "listings_active_has_dates" CHECK ("listings"."status" <> 'active' or ("listings"."published_at" is not null and "listings"."ends_at" is not null))
);
--> statement-breakpoint
CREATE TABLE "models" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"slug" text NOT NULL,
	"name" text NOT NULL,
	"year_from" integer NOT NULL,
	"year_to" integer NOT NULL,
	"market" text NOT NULL,
	"body_style" text NOT NULL,
	"engine" text NOT NULL,
	"engine_codes" text[] DEFAULT '{}' NOT NULL,
	"displacement_cc" integer NOT NULL,
	"bore_mm" numeric,
	"stroke_mm" numeric,
	"compression_ratio" numeric,
	"fuel_system" text,
	"power_bhp" integer NOT NULL,
	"power_ps" integer,
	"power_rpm" integer,
	"torque_lbft" integer,
	"torque_nm" integer,
	"torque_rpm" integer,
	"transmission_options" text[] NOT NULL,
	"kerb_weight_kg" integer,
	"kerb_weight_auto_kg" integer,
	"length_mm" integer,
	"width_mm" integer,
	"height_mm" integer,
	"wheelbase_mm" integer,
	"fuel_tank_litres" integer,
	"tyres_front" text,
	"tyres_rear" text,
	"production_count" integer,
	"notes" text[] DEFAULT '{}' NOT NULL,
	"hero_image_key" "hero_image_key" NOT NULL,
	"hero_colour_hex" text DEFAULT '#C8171E' NOT NULL,
	"sort_order" integer NOT NULL,
	CONSTRAINT "models_slug_unique" UNIQUE("slug"),
	CONSTRAINT "models_name_unique" UNIQUE("name"),
	CONSTRAINT "models_text_not_blank" CHECK (btrim("models"."slug") <> '' and btrim("models"."name") <> '' and btrim("models"."market") <> '' and btrim("models"."body_style") <> '' and btrim("models"."engine") <> ''),
	CONSTRAINT "models_year_range" CHECK (1977 <= "models"."year_from" and "models"."year_from" <= "models"."year_to" and "models"."year_to" <= 1996),
	CONSTRAINT "models_figures_positive" CHECK (least("models"."displacement_cc", "models"."power_bhp", "models"."torque_lbft") > 0),
	CONSTRAINT "models_hero_colour_hex_format" CHECK ("models"."hero_colour_hex" ~ '^#[0-9A-Fa-f]{6}$')
);
--> statement-breakpoint
CREATE TABLE "model_colours" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"model_id" uuid NOT NULL,
	"name" text NOT NULL,
	"paint_code" text,
	"hex" text NOT NULL,
	CONSTRAINT "model_colours_model_id_id_unique" UNIQUE("model_id","id"),
	CONSTRAINT "model_colours_name_unique" UNIQUE("model_id","name","paint_code"),
	CONSTRAINT "model_colours_name_not_blank" CHECK (btrim("model_colours"."name") <> ''),
	CONSTRAINT "model_colours_hex_format" CHECK ("model_colours"."hex" ~ '^#[0-9A-Fa-f]{6}$')
);
--> statement-breakpoint
CREATE TABLE "passkeys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_user_id" uuid NOT NULL,
	"credential_id" text NOT NULL,
	"public_key" text NOT NULL,
	"signature_count" bigint NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "passkeys_credential_id_unique" UNIQUE("credential_id")
);
--> statement-breakpoint
CREATE TABLE "passkey_challenges" (
	"challenge" text PRIMARY KEY NOT NULL,
	"auth_user_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "performance_records" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"model_id" uuid NOT NULL,
	"year_from" integer NOT NULL,
	"year_to" integer NOT NULL,
	"transmission" "transmission",
	"zero_to_60_s" numeric,
	"zero_to_62_s" numeric,
	"top_speed_mph" integer,
	"power_bhp" integer,
	"torque_lbft" integer,
	"market" text DEFAULT 'Europe' NOT NULL,
	"source" text NOT NULL,
	CONSTRAINT "performance_records_year_range" CHECK (1977 <= "performance_records"."year_from" and "performance_records"."year_from" <= "performance_records"."year_to" and "performance_records"."year_to" <= 1996),
	CONSTRAINT "performance_records_text_not_blank" CHECK (btrim("performance_records"."market") <> '' and btrim("performance_records"."source") <> ''),
	CONSTRAINT "performance_records_figures_positive" CHECK (least("performance_records"."zero_to_60_s", "performance_records"."zero_to_62_s", "performance_records"."top_speed_mph", "performance_records"."power_bhp", "performance_records"."torque_lbft") > 0)
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_user_id" uuid,
	"display_name" text,
	"region" text,
	"role" "profile_role" DEFAULT 'member' NOT NULL,
	"notify_events" boolean DEFAULT false NOT NULL,
	"notify_listings" boolean DEFAULT false NOT NULL,
	"terms_accepted_at" timestamp (3) with time zone,
	"suspended_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "profiles_auth_user_id_unique" UNIQUE("auth_user_id"),
	CONSTRAINT "profiles_display_name_length" CHECK (char_length("profiles"."display_name") between 2 and 40)
);
--> statement-breakpoint
CREATE TABLE "push_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"push_token_id" uuid NOT NULL,
	"subject_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"data" jsonb NOT NULL,
	"acknowledged_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "push_messages_one_per_subject" UNIQUE("push_token_id","subject_id")
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"profile_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"token" text NOT NULL,
	"platform" "push_platform" NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "push_tokens_session_id_unique" UNIQUE("session_id"),
	CONSTRAINT "push_tokens_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "receipt_photos" (
	"storage_key" uuid PRIMARY KEY NOT NULL,
	"service_record_id" uuid NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "receipt_photos_position_unique" UNIQUE("service_record_id","position"),
	CONSTRAINT "receipt_photos_position_range" CHECK ("receipt_photos"."position" between 0 and 3)
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"car_id" uuid,
	"car_owner_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"mailed_at" timestamp (3) with time zone,
	"resolved_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "reports_one_per_member" UNIQUE("car_id","reporter_id"),
	CONSTRAINT "reports_reason_length" CHECK (char_length("reports"."reason") between 1 and 500)
);
--> statement-breakpoint
CREATE TABLE "service_records" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"car_id" uuid NOT NULL,
	"service_date" date NOT NULL,
	"work_types" "work_type"[] NOT NULL,
	"mileage" integer,
	"garage_name" text,
	"cost_pence" integer,
	"notes" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "service_records_has_work_type" CHECK (cardinality("service_records"."work_types") > 0),
	CONSTRAINT "service_records_mileage_range" CHECK ("service_records"."mileage" between 0 and 999999),
	CONSTRAINT "service_records_cost_range" CHECK ("service_records"."cost_pence" between 0 and 100000000),
	CONSTRAINT "service_records_notes_length" CHECK (char_length("service_records"."notes") between 0 and 2000)
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"auth_user_id" uuid NOT NULL,
	"last_used_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hmac" text PRIMARY KEY NOT NULL,
	"code_hmac" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"storage_key" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_profiles_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_profiles_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cars" ADD CONSTRAINT "cars_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cars" ADD CONSTRAINT "cars_model_id_models_id_fk" FOREIGN KEY ("model_id") REFERENCES "public"."models"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cars" ADD CONSTRAINT "cars_colour_belongs_to_model" FOREIGN KEY ("model_id","colour_id") REFERENCES "public"."model_colours"("model_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "car_photos" ADD CONSTRAINT "car_photos_car_id_cars_id_fk" FOREIGN KEY ("car_id") REFERENCES "public"."cars"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "car_photos" ADD CONSTRAINT "car_photos_storage_key_uploads_storage_key_fk" FOREIGN KEY ("storage_key") REFERENCES "public"."uploads"("storage_key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_car_id_cars_id_fk" FOREIGN KEY ("car_id") REFERENCES "public"."cars"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "model_colours" ADD CONSTRAINT "model_colours_model_id_models_id_fk" FOREIGN KEY ("model_id") REFERENCES "public"."models"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkeys" ADD CONSTRAINT "passkeys_auth_user_id_auth_users_id_fk" FOREIGN KEY ("auth_user_id") REFERENCES "public"."auth_users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkey_challenges" ADD CONSTRAINT "passkey_challenges_auth_user_id_auth_users_id_fk" FOREIGN KEY ("auth_user_id") REFERENCES "public"."auth_users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "performance_records" ADD CONSTRAINT "performance_records_model_id_models_id_fk" FOREIGN KEY ("model_id") REFERENCES "public"."models"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_auth_user_id_auth_users_id_fk" FOREIGN KEY ("auth_user_id") REFERENCES "public"."auth_users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_messages" ADD CONSTRAINT "push_messages_push_token_id_push_tokens_id_fk" FOREIGN KEY ("push_token_id") REFERENCES "public"."push_tokens"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipt_photos" ADD CONSTRAINT "receipt_photos_storage_key_uploads_storage_key_fk" FOREIGN KEY ("storage_key") REFERENCES "public"."uploads"("storage_key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipt_photos" ADD CONSTRAINT "receipt_photos_service_record_id_service_records_id_fk" FOREIGN KEY ("service_record_id") REFERENCES "public"."service_records"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_car_id_cars_id_fk" FOREIGN KEY ("car_id") REFERENCES "public"."cars"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_car_owner_id_profiles_id_fk" FOREIGN KEY ("car_owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_profiles_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_records" ADD CONSTRAINT "service_records_car_id_cars_id_fk" FOREIGN KEY ("car_id") REFERENCES "public"."cars"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_auth_user_id_auth_users_id_fk" FOREIGN KEY ("auth_user_id") REFERENCES "public"."auth_users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "article_category_mappings_site_category_unique" ON "article_category_mappings" USING btree (lower("site_category"));--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "cars_owner_id_index" ON "cars" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "cars_gallery_index" ON "cars" USING btree ("created_at","id") WHERE "cars"."is_public" and not "cars"."hidden";--> statement-breakpoint
CREATE INDEX "cars_gallery_model_index" ON "cars" USING btree ("model_id","created_at","id") WHERE "cars"."is_public" and not "cars"."hidden";--> statement-breakpoint
CREATE INDEX "cars_gallery_year_index" ON "cars" USING btree ("year","created_at","id") WHERE "cars"."is_public" and not "cars"."hidden";--> statement-breakpoint
CREATE INDEX "cars_gallery_sale_index" ON "cars" USING btree ("created_at","id","model_id","year","transmission","listed_price_gbp") WHERE "cars"."is_public" and not "cars"."hidden" and "cars"."listed_price_gbp" is not null;--> statement-breakpoint
CREATE INDEX "events_ends_at_index" ON "events" USING btree ("ends_at");--> statement-breakpoint
CREATE UNIQUE INDEX "listings_one_open_per_car" ON "listings" USING btree ("car_id") WHERE "listings"."status" in ('draft', 'active');--> statement-breakpoint
CREATE INDEX "listings_car_id_created_at_index" ON "listings" USING btree ("car_id","created_at");--> statement-breakpoint
CREATE INDEX "passkeys_auth_user_id_index" ON "passkeys" USING btree ("auth_user_id");--> statement-breakpoint
CREATE INDEX "performance_records_model_id_index" ON "performance_records" USING btree ("model_id");--> statement-breakpoint
CREATE INDEX "profiles_inactive_index" ON "profiles" USING btree ("id") WHERE "profiles"."deleted_at" is not null or "profiles"."suspended_at" is not null;--> statement-breakpoint
CREATE INDEX "push_tokens_profile_id_index" ON "push_tokens" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "service_records_car_id_service_date_index" ON "service_records" USING btree ("car_id","service_date");--> statement-breakpoint
CREATE INDEX "sessions_auth_user_id_index" ON "sessions" USING btree ("auth_user_id");--> statement-breakpoint
CREATE INDEX "uploads_owner_id_index" ON "uploads" USING btree ("owner_id");