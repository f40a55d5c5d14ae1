- headword: avoué
  domain: procedure
  minLevel: 5
  plain: Ancien professionnel qui représentait obligatoirement les plaideurs devant la cour d'appel.
  licence: Ancien officier ministériel ayant le monopole de la postulation. Sa profession a été absorbée par celle d'avocat en 1972 en première instance, puis en 2012 en appel.
  related: [postulation, officier ministériel]
- headword: juge
  domain: procedure
  minLevel: 1
  plain: Personne qui écoute chacun au tribunal, puis décide qui a raison en appliquant la loi.
  licence: Personne investie du pouvoir de trancher les litiges en droit, de façon indépendante et impartiale. Elle peut être magistrat de carrière ou non, et le mot désigne aussi toute juridiction.
  related: [magistrat, magistrat du siège, juridiction]
- headword: tribunal correctionnel
  domain: procedure
  minLevel: 3
  plain: Juridiction qui juge les adultes poursuivis pour un délit, comme un vol ou une escroquerie.
  licence: Formation pénale du premier degré compétente pour les délits des majeurs. Elle siège à trois magistrats ou à juge unique et statue aussi sur les intérêts civils.
  articles: [cpp 381]
  contrasts: [cour d'assises, tribunal de police]
  related: [délit, tribunal judiciaire]
- headword: clerc de notaire
  domain: procedure
  minLevel: 4
  plain: Employé d'une étude qui prépare les ventes immobilières, les successions et les autres actes.
  licence: Collaborateur salarié d'un office, qui réunit les pièces et rédige les projets d'actes authentiques. Il n'est pas officier public et ne peut leur conférer l'authenticité.
  related: [notaire]
- headword: tribunal
  domain: procedure
  minLevel: 1
  plain: Endroit où des juges règlent les disputes et décident des punitions prévues par la loi.
  licence: Organe composé d'un ou de plusieurs juges, statuant généralement au premier degré par des jugements. Les juridictions supérieures portent plutôt le nom de cours.
  related: [juridiction, palais de justice]
- headword: juré
  domain: procedure
  minLevel: 3
  plain: Citoyen tiré au sort pour juger un crime aux côtés de magistrats.
  licence: Citoyen français d'au moins vingt-trois ans, tiré au sort sur les listes électorales pour siéger aux assises. Il prête serment et vote sur la culpabilité et la peine.
  articles: [cpp 255]
  related: [jury, cour d'assises]
- headword: justiciable
  domain: procedure
  minLevel: 4
  plain: Toute personne en tant qu'elle peut s'adresser aux tribunaux ou y être appelée.
  licence: Personne considérée dans ses rapports avec les juridictions, qu'elle puisse y faire valoir ses droits ou doive y répondre de ses actes.
  related: [demandeur, défendeur]
- headword: suspect
  domain: procedure
  minLevel: 2
  plain: Personne dont la police pense qu'elle a peut-être commis une infraction.
  licence: Personne contre laquelle existent, au stade de l'enquête, des raisons plausibles de croire qu'elle a commis ou tenté une infraction. Présumée innocente, elle peut être entendue librement ou gardée à vue.
  related: [garde à vue, audition libre]
- headword: palais de justice
  domain: procedure
  minLevel: 2
  plain: Grand bâtiment d'une ville qui abrite les salles où se tiennent les procès.
  licence: Édifice public où siègent une ou plusieurs juridictions, avec leurs greffes et leur parquet. L'expression désigne un lieu et non un organe doté de compétences.
  related: [tribunal]
- headword: garde des Sceaux
  domain: procedure
  minLevel: 3
  plain: Membre du gouvernement responsable des tribunaux et des prisons.
  licence: Ministre chargé d'administrer les juridictions et les prisons et de conduire la politique pénale. Il adresse au parquet des instructions générales, mais aucune dans les affaires individuelles.
  articles: [cpp 30]
  synonyms: [ministre de la Justice]
  related: [ministère public]
- headword: juge des enfants
  domain: procedure
  minLevel: 2
  plain: Magistrat qui protège les mineurs en danger et s'occupe de ceux qui ont commis une infraction.
  licence: Magistrat spécialisé, compétent à la fois en assistance éducative et à l'égard des mineurs délinquants. Institué en 1945, il suit aussi l'application des mesures et des peines.
  contrasts: [juge aux affaires familiales]
  related: [tribunal pour enfants, assistance éducative]
- headword: procédure pénale
  domain: procedure
  minLevel: 4
  plain: Règles à suivre pour enquêter sur une infraction, poursuivre son auteur et le juger.
  licence: Ensemble des règles gouvernant la constatation des infractions, la recherche des preuves, la poursuite et le jugement de leurs auteurs. Elle concilie efficacité de la répression et libertés individuelles.
  contrasts: [procédure civile]
  related: [droit pénal]
- headword: procédure civile
  domain: procedure
  minLevel: 4
  plain: Règles à suivre pour mener un procès entre particuliers ou entreprises.
  licence: Ensemble des règles gouvernant l'action, la compétence, l'instance et les recours dans les litiges de droit privé. Elle relève pour l'essentiel du pouvoir réglementaire.
  contrasts: [procédure pénale]
  related: [principes directeurs du procès]
- headword: cour criminelle départementale
  domain: procedure
  minLevel: 5
  plain: Juridiction sans jury populaire qui juge certaines infractions très graves, punies de quinze ou vingt ans de prison.
  licence: Juridiction de cinq juges, sans jurés, statuant en premier ressort à l'égard de majeurs qui encourent quinze ou vingt ans de réclusion. Elle a été généralisée en 2023.
  articles: [cpp 380-16]
  related: [cour d'assises]
- headword: parquet national financier
  domain: procedure
  minLevel: 5
  acronym: PNF
  plain: Équipe de procureurs qui poursuit dans toute la France la grande corruption et la grande fraude fiscale.
  licence: Ministère public spécialisé, compétent sur tout le territoire pour les atteintes complexes à la probité et aux recettes publiques et pour les abus de marché. Une loi de 2013 l'a créé.
  related: [ministère public]
- headword: juridiction interrégionale spécialisée
  domain: procedure
  minLevel: 6
  acronym: JIRS
  plain: Pôle de magistrats chargé, pour une vaste partie du pays, des affaires compliquées de crime organisé.
  licence: Pôle de poursuite, d'instruction et de jugement à compétence étendue sur plusieurs cours d'appel, créé en 2004 pour la criminalité organisée et la délinquance financière de grande complexité.
  related: [criminalité organisée]
- headword: juridiction de droit commun
  domain: procedure
  minLevel: 5
  plain: Tribunal qui peut juger toutes les affaires qu'aucun texte ne confie à un autre.
  licence: Tribunal ou cour ayant une compétence de principe dans son ordre, sauf attribution expresse à un autre juge. Tels sont le tribunal judiciaire et le tribunal administratif.
  contrasts: [juridiction d'exception]
  related: [tribunal judiciaire, juridiction]
- headword: juridiction d'exception
  domain: procedure
  minLevel: 5
  plain: Tribunal qui ne peut juger que les affaires qu'un texte lui confie spécialement.
  licence: Tribunal dont la compétence se limite aux matières que la loi lui attribue. Tels sont le tribunal de commerce et le conseil de prud'hommes.
  contrasts: [juridiction de droit commun]
  related: [juridiction, conseil de prud'hommes, tribunal de commerce]
- headword: débats
  domain: procedure
  minLevel: 4
  plain: Partie d'un procès où chacun s'exprime et discute les preuves, avant que les juges se retirent.
  licence: Phase orale du procès, consacrée aux auditions, aux plaidoiries et aux réquisitions. Dirigée par le président, elle précède le délibéré.
  contrasts: [délibéré]
  related: [audience]
- headword: procès
  domain: procedure
  minLevel: 1
  plain: Affaire portée devant un juge pour qu'il dise qui a raison ou si quelqu'un est coupable.
  licence: Contestation ou accusation soumise à une juridiction, envisagée avec l'ensemble des actes qui mènent à sa solution. Il peut comprendre plusieurs instances successives.
  related: [instance, litige, audience]
- headword: assemblée plénière
  domain: procedure
  minLevel: 5
  plain: Réunion la plus solennelle des juges de la Cour de cassation, pour les questions de principe.
  licence: Formation de la Cour de cassation où toutes les chambres sont représentées, saisie d'une question de principe ou d'une résistance des juges du fond. Sa solution lie la juridiction de renvoi.
  articles: [coj L431-6]
  contrasts: [chambre mixte]
  related: [Cour de cassation]
- headword: litige
  domain: procedure
  minLevel: 3
  plain: Désaccord entre des personnes sur leurs droits, qui peut finir devant un juge.
  licence: Différend né de prétentions opposées et susceptible d'être tranché en droit. Il préexiste au procès et peut se résoudre à l'amiable.
  related: [procès, objet du litige]
- headword: chambre mixte
  domain: procedure
  minLevel: 5
  plain: Réunion de juges de plusieurs spécialités de la Cour de cassation, pour éviter qu'ils se contredisent.
  licence: Formation réunissant des membres d'au moins trois divisions de la Cour de cassation, pour une question transversale ou source de divergences. Sa saisine s'impose en cas de partage égal des voix.
  articles: [coj L431-5]
  contrasts: [assemblée plénière]
  related: [Cour de cassation]
- headword: témoin
  domain: procedure
  minLevel: 2
  plain: Personne qui raconte à la police ou au juge ce qu'elle a vu ou entendu.
  licence: Tiers qui relate en justice, en principe sous serment, des faits dont il a eu personnellement connaissance. Le mot désigne aussi celui qui assiste à un acte pour en attester.
  related: [déposition, témoignage]
- headword: chambre criminelle
  domain: procedure
  minLevel: 5
  plain: Partie de la Cour de cassation qui s'occupe des affaires pénales.
  licence: Formation de la Cour de cassation qui examine les pourvois en matière répressive, y compris pour les délits et les contraventions. Elle ne rejuge pas les faits.
  related: [Cour de cassation]
- headword: audience
  domain: procedure
  minLevel: 3
  plain: Séance pendant laquelle un tribunal écoute les personnes concernées ou annonce sa décision.
  licence: Séance au cours de laquelle une juridiction instruit une affaire, entend les parties ou prononce son jugement. Elle est en principe publique et son président en assure la police.
  related: [débats, publicité des débats]
- headword: premier président
  domain: procedure
  minLevel: 5
  plain: Juge placé à la tête d'une cour d'appel ou de la Cour de cassation.
  licence: Magistrat du siège dirigeant une cour d'appel ou la Cour de cassation. Outre ses fonctions d'administration, il a des pouvoirs juridictionnels propres, comme l'arrêt de l'exécution provisoire en appel.
  contrasts: [procureur général]
  related: [cour d'appel]
- headword: conseiller rapporteur
  domain: procedure
  minLevel: 5
  plain: Juge d'une cour chargé d'étudier un dossier en détail et de le présenter à ses collègues.
  licence: Membre d'une formation collégiale désigné pour analyser l'affaire et préparer un projet de décision. À la différence de l'avocat général, il participe au délibéré.
  contrasts: [avocat général, rapporteur public]
  related: [Cour de cassation]
- headword: arrêt
  domain: procedure
  minLevel: 4
  plain: Nom donné à la décision rendue par une cour plutôt que par un tribunal.
  licence: Décision juridictionnelle d'une cour, notamment d'appel, d'assises ou de cassation. L'usage étend le mot aux décisions contentieuses du Conseil d'État.
  contrasts: [arrêté]
  related: [jugement, arrêt de rejet]
- headword: juge de la mise en état
  domain: procedure
  minLevel: 5
  acronym: JME
  plain: Magistrat qui surveille les échanges entre avocats jusqu'à ce qu'un dossier civil soit prêt à être plaidé.
  licence: Magistrat du tribunal judiciaire contrôlant l'instruction d'une affaire civile en procédure écrite. Il fixe les délais, statue sur les exceptions et les incidents, puis prononce la clôture.
  articles: [cpc 780, cpc 789]
  contrasts: [juge d'instruction]
  related: [mise en état]
- headword: magistrat
  domain: procedure
  minLevel: 3
  plain: Professionnel de la justice qui exerce le métier de juge ou de procureur.
  licence: Membre du corps judiciaire, affecté au siège ou au parquet et régi par un statut organique. Le titre appartient aussi aux membres de juridictions administratives et financières.
  related: [juge, magistrat du siège, ministère public]
- headword: juge unique
  domain: procedure
  minLevel: 5
  plain: Magistrat qui tranche une affaire seul, sans collègues à ses côtés.
  licence: Formation de jugement réduite à un seul magistrat. Dérogatoire en théorie, elle est courante en matière familiale, contraventionnelle et pour de nombreux délits.
  contrasts: [collégialité]
  related: [juge]
- headword: greffier
  domain: procedure
  minLevel: 3
  plain: Personne qui note tout ce qui se passe au tribunal et garantit l'exactitude des décisions écrites.
  licence: Agent qui assiste le juge, consigne le déroulement des audiences et authentifie les décisions. Fonctionnaire en principe, il est officier public et ministériel dans les tribunaux de commerce.
  related: [greffe, minute]
- headword: collégialité
  domain: procedure
  minLevel: 5
  plain: Fait de confier une décision à plusieurs juges qui en discutent ensemble.
  licence: Principe selon lequel une affaire est délibérée par plusieurs juges, généralement trois. Gage de qualité et d'impartialité, il n'a pas valeur constitutionnelle.
  contrasts: [juge unique]
  related: [assesseur, délibéré]
- headword: notaire
  domain: procedure
  minLevel: 2
  plain: Professionnel qui rédige et garde les actes officiels, par exemple pour vendre une maison ou régler un héritage.
  licence: Officier public chargé de conférer l'authenticité aux actes et contrats et d'en assurer la conservation. Il doit conseiller impartialement toutes les parties.
  related: [acte authentique, officier ministériel]
- headword: échevinage
  domain: procedure
  minLevel: 5
  plain: Organisation d'un tribunal où siègent ensemble des juges de métier et des personnes qui ne le sont pas.
  licence: Mode de composition d'une juridiction associant magistrats professionnels et juges non professionnels. On le rencontre au tribunal paritaire des baux ruraux et au tribunal pour enfants.
  related: [assesseur, collégialité]
- headword: commissaire de justice
  domain: procedure
  minLevel: 4
  plain: Professionnel qui remet les actes officiels, dresse des constats et saisit les biens des mauvais payeurs.
  licence: Officier public et ministériel chargé des significations, de l'exécution forcée et des ventes judiciaires de meubles. La profession réunit depuis le 1er juillet 2022 les huissiers et les commissaires-priseurs judiciaires.
  variants: [huissier de justice]
  related: [officier ministériel, signification]
- headword: inamovibilité
  domain: procedure
  minLevel: 5
  plain: Garantie qui empêche le pouvoir de déplacer un juge contre son gré.
  licence: Garantie d'indépendance interdisant de donner à un magistrat du siège une nouvelle affectation sans son accord, même en avancement. Le parquet n'en bénéficie pas.
  articles: [const 64]
  related: [magistrat du siège]
- headword: jury
  domain: procedure
  minLevel: 2
  plain: Groupe de citoyens tirés au sort qui jugent un crime avec les magistrats.
  licence: Collège de citoyens formant l'élément populaire de la cour d'assises. Il compte six membres en premier ressort et neuf en appel.
  articles: [cpp 296]
  related: [juré, cour d'assises]
- headword: conciliateur de justice
  domain: procedure
  minLevel: 4
  plain: Bénévole qui aide gratuitement à régler les petits conflits, entre voisins par exemple, sans procès.
  licence: Auxiliaire bénévole et assermenté, nommé par le premier président de la cour d'appel pour rechercher le règlement amiable de différends civils. Son intervention est gratuite.
  related: [conciliation, médiation]
- headword: verdict
  domain: procedure
  minLevel: 2
  plain: Réponse donnée à la fin d'un procès pour crime, qui dit si l'accusé est coupable.
  licence: Ensemble des réponses de la cour et du jury aux questions posées sur la culpabilité. Par extension, le mot désigne toute la décision d'assises, peine comprise.
  related: [jury, arrêt, jugement]
- headword: avocat aux Conseils
  domain: procedure
  minLevel: 5
  plain: Professionnel spécialisé qui défend les plaideurs devant les deux plus hautes juridictions, judiciaire et administrative.
  licence: Officier ministériel ayant le monopole de la représentation devant les juridictions suprêmes des deux ordres, lorsqu'elle y est obligatoire. Il appartient à un ordre distinct des barreaux.
  variants: [avocat au Conseil d'État et à la Cour de cassation]
  related: [officier ministériel, avocat]
- headword: accusé
  domain: procedure
  minLevel: 2
  plain: Personne que l'on juge parce qu'on lui reproche un crime.
  licence: Personne renvoyée pour crime devant une cour d'assises ou une cour criminelle départementale. Présumée innocente, elle est obligatoirement assistée d'un défenseur.
  contrasts: [prévenu]
  related: [mise en accusation]
- headword: officier ministériel
  domain: procedure
  minLevel: 5
  plain: Professionnel libéral nommé par l'État à une charge qui lui réserve certains actes.
  licence: Titulaire d'une charge conférée par l'autorité publique, bénéficiant d'un monopole et du droit de présenter son successeur. Notaires et commissaires de justice ont cette qualité.
  related: [notaire, commissaire de justice, officier public]
- headword: Conseil national des barreaux
  domain: procedure
  minLevel: 5
  acronym: CNB
  plain: Institution qui représente tous les avocats de France et unifie leurs règles.
  licence: Établissement d'utilité publique représentant la profession d'avocat auprès des pouvoirs publics. Il en unifie les règles et usages et organise la formation.
  related: [barreau]
- headword: prévenu
  domain: procedure
  minLevel: 3
  plain: Personne jugée pour un délit ou une contravention, et non pour un crime.
  licence: Personne poursuivie devant une juridiction de jugement pour un délit ou une contravention. Libre ou détenue, elle est présumée innocente et a la parole en dernier.
  contrasts: [accusé]
  related: [tribunal correctionnel]
- headword: École nationale de la magistrature
  domain: procedure
  minLevel: 4
  acronym: ENM
  plain: Établissement situé à Bordeaux, où sont formés les futurs juges et procureurs.
  licence: Établissement public assurant la formation initiale et continue des juges et procureurs de l'ordre judiciaire. Ses élèves portent le titre d'auditeurs de justice.
  related: [magistrat]
- headword: acquittement
  domain: procedure
  minLevel: 3
  plain: Décision qui déclare non coupable une personne jugée pour un crime.
  licence: Décision d'une juridiction criminelle déclarant l'accusé non coupable. Devenue définitive, elle interdit toute nouvelle poursuite pour les mêmes faits, même autrement qualifiés.
  contrasts: [relaxe, non-lieu]
  related: [cour d'assises, verdict]
- headword: relaxe
  domain: procedure
  minLevel: 4
  plain: Décision qui déclare non coupable une personne jugée pour un délit ou une contravention.
  licence: Décision d'une juridiction correctionnelle ou de police renvoyant le prévenu des fins de la poursuite. Elle intervient si les faits ne sont pas établis, punissables ou imputables.
  articles: [cpp 470]
  contrasts: [acquittement, non-lieu]
  related: [prévenu]
- headword: non-lieu
  domain: procedure
  minLevel: 4
  plain: Décision du juge chargé de l'enquête d'arrêter l'affaire sans procès, par exemple faute de preuves.
  licence: Décision d'une juridiction d'instruction clôturant l'information sans renvoi, faute d'infraction, d'auteur identifié ou de charges suffisantes. Des charges nouvelles peuvent permettre une réouverture.
  articles: [cpp 177]
  contrasts: [classement sans suite, relaxe]
  related: [instruction]
- headword: condamnation
  domain: procedure
  minLevel: 2
  plain: Décision d'un juge qui punit quelqu'un ou l'oblige à payer.
  licence: Décision infligeant une peine à une personne déclarée coupable ou, en matière civile, ordonnant à une partie de payer, de faire ou de s'abstenir.
  contrasts: [relaxe, acquittement]
  related: [peine, jugement]
- headword: plaidoirie
  domain: procedure
  minLevel: 3
  plain: Discours qu'un avocat prononce devant les juges pour soutenir son client.
  licence: Exposé oral des prétentions et des arguments d'une partie à l'audience. En procédure écrite, il éclaire les conclusions sans pouvoir y ajouter de demande.
  contrasts: [réquisitoire, postulation]
  related: [avocat]
- headword: réquisitoire
  domain: procedure
  minLevel: 3
  plain: Discours du procureur qui donne son avis sur la culpabilité et propose une peine.
  licence: Exposé oral ou écrit par lequel le ministère public demande au juge d'appliquer la loi pénale dans un sens déterminé. La peine proposée ne lie pas la juridiction.
  contrasts: [plaidoirie]
  related: [ministère public, réquisitoire introductif]
- headword: demandeur
  domain: procedure
  minLevel: 4
  plain: Personne qui prend l'initiative d'un procès pour obtenir quelque chose.
  licence: Partie qui introduit l'instance en soumettant une prétention au juge. Il lui revient d'alléguer et de prouver les faits qui la fondent.
  contrasts: [défendeur]
  related: [demande initiale, requérant]
- headword: défendeur
  domain: procedure
  minLevel: 4
  plain: Personne contre qui un procès civil est engagé par quelqu'un d'autre.
  licence: Partie contre laquelle une prétention est formée en justice. Elle peut contester le fond, la procédure ou le droit d'agir, et présenter ses propres demandes.
  contrasts: [demandeur]
  related: [intimé]
- headword: appelant
  domain: procedure
  minLevel: 5
  plain: Personne qui, mécontente d'un jugement, demande à une cour de rejuger l'affaire.
  licence: Partie qui défère un jugement à la juridiction du second degré pour le faire réformer ou annuler. Elle pouvait être demanderesse ou défenderesse en première instance.
  contrasts: [intimé]
  related: [appel]
- headword: intimé
  domain: procedure
  minLevel: 5
  plain: Personne contre qui son adversaire a fait appel d'un jugement.
  licence: Partie contre laquelle l'appel est dirigé. Elle peut demander la confirmation du jugement ou le critiquer à son tour par un appel incident.
  contrasts: [appelant]
  related: [appel incident, défendeur]
- headword: greffe
  domain: procedure
  minLevel: 4
  plain: Service d'un tribunal qui reçoit les dossiers, garde les jugements et en délivre des copies.
  licence: Secrétariat d'une juridiction, chargé d'enregistrer les affaires, de conserver les minutes et de délivrer les copies. Il procède aussi à certaines notifications.
  related: [greffier]
- headword: barreau
  domain: procedure
  minLevel: 4
  plain: Ensemble des avocats rattachés à un même tribunal.
  licence: Ordre réunissant les avocats établis auprès d'un tribunal judiciaire. Doté de la personnalité civile, il est administré par un conseil élu que préside le bâtonnier.
  related: [avocat, bâtonnier]
- headword: bâtonnier
  domain: procedure
  minLevel: 4
  plain: Avocat élu par ses confrères d'une même ville pour les représenter.
  licence: Avocat élu pour deux ans à la tête de son ordre. Il le représente, règle les différends entre confrères et statue sur les contestations d'honoraires.
  related: [barreau]
- headword: magistrat du siège
  domain: procedure
  minLevel: 4
  plain: Professionnel de la justice qui rend les décisions, par opposition au procureur qui les réclame.
  licence: Membre du corps judiciaire chargé de juger, indépendant et inamovible. Il ne reçoit aucune instruction dans l'exercice de ses fonctions juridictionnelles.
  articles: [const 64]
  contrasts: [ministère public]
  related: [juge, magistrat, inamovibilité]
- headword: avocat général
  domain: procedure
  minLevel: 4
  plain: Magistrat qui parle au nom de la société devant une cour, notamment pour soutenir l'accusation aux assises.
  licence: Magistrat du ministère public secondant le chef du parquet d'une cour d'appel ou de la Cour de cassation. Devant cette dernière, il rend des avis indépendants dans l'intérêt de la loi.
  otherSenses: [{ domain: european, text: "Membre de la Cour de justice de l'Union qui propose publiquement, en toute indépendance, une solution qui ne lie pas les juges." }]
  contrasts: [avocat]
  related: [procureur général, ministère public]
- headword: procureur général
  domain: procedure
  minLevel: 5
  plain: Magistrat qui dirige, au niveau d'une cour d'appel, tous ceux qui poursuivent les infractions.
  licence: Chef du parquet d'une cour d'appel, qui anime et coordonne l'action des parquets du ressort. Son homologue à la Cour de cassation n'a pas d'autorité hiérarchique sur eux.
  articles: [cpp 35]
  contrasts: [premier président, procureur de la République]
  related: [ministère public, avocat général]
- headword: substitut
  domain: procedure
  minLevel: 4
  plain: Magistrat qui seconde le procureur et agit en son nom.
  licence: Magistrat du parquet placé sous l'autorité d'un procureur, dont il exerce les attributions. En vertu de l'indivisibilité du ministère public, il n'a besoin d'aucune délégation.
  related: [procureur de la République, ministère public]
- headword: assesseur
  domain: procedure
  minLevel: 4
  plain: Juge assis à côté du président du tribunal, qui décide avec lui.
  licence: Membre d'une formation collégiale siégeant aux côtés du président, avec voix délibérative. Il peut être magistrat de carrière ou non.
  otherSenses: [{ domain: constitutional, text: "Membre d'un bureau de vote qui assiste le président dans la conduite du scrutin." }]
  related: [collégialité, échevinage]
- headword: auxiliaire de justice
  domain: procedure
  minLevel: 4
  plain: Tout professionnel qui aide les tribunaux ou les plaideurs sans être lui-même juge ni procureur.
  licence: Professionnel qui concourt au fonctionnement des juridictions sans être magistrat, en assistant le juge ou les parties. La catégorie comprend notamment les avocats et les commissaires de justice.
  related: [avocat, commissaire de justice, greffier]
- headword: aide juridictionnelle
  domain: procedure
  minLevel: 3
  plain: Paiement par l'État de l'avocat et des frais de procès des personnes qui ont peu d'argent.
  licence: Prise en charge totale ou partielle par l'État des frais d'un procès, sous condition de ressources. Régie par la loi du 10 juillet 1991, elle rend effectif l'accès au juge.
  related: [commis d'office, gratuité de la justice]
- headword: commis d'office
  kind: adjective
  domain: procedure
  minLevel: 3
  plain: Se dit d'un avocat désigné pour défendre une personne qui n'en a pas choisi.
  licence: Se dit de l'avocat désigné par le bâtonnier ou le président de la juridiction pour assister une personne sans défenseur. Son intervention n'est pas nécessairement gratuite.
  related: [avocat, aide juridictionnelle]
- headword: honoraires
  domain: procedure
  minLevel: 4
  plain: Somme qu'un client paie à son avocat pour son travail, à un prix convenu entre eux.
  licence: Rémunération librement convenue d'un professionnel libéral. Celle de l'avocat fait en principe l'objet d'une convention écrite et n'entre pas dans les dépens.
  contrasts: [émolument, débours]
  related: [frais irrépétibles]
- headword: pacte de quota litis
  domain: procedure
  minLevel: 6
  plain: Accord interdit selon lequel un avocat ne serait payé que par une part de ce que gagne son client.
  licence: Convention prohibée fixant la rémunération de l'avocat uniquement d'après le résultat judiciaire. Un honoraire de résultat reste licite s'il complète la rémunération des prestations accomplies.
  related: [honoraires]
- headword: postulation
  domain: procedure
  minLevel: 5
  plain: Mission de l'avocat local qui accomplit les formalités écrites d'un procès au nom du client.
  licence: Accomplissement des actes de procédure pour une partie devant une juridiction où l'avocat est obligatoire. Elle est en principe limitée au ressort de la cour d'appel où celui-ci est établi.
  contrasts: [plaidoirie]
  related: [représentation obligatoire, mandat ad litem]
- headword: ordre judiciaire
  domain: procedure
  minLevel: 4
  plain: Ensemble des tribunaux qui règlent les conflits entre particuliers et punissent les infractions.
  licence: Ensemble des juridictions civiles et pénales placées sous le contrôle de la Cour de cassation. Le Tribunal des conflits règle ses difficultés de compétence avec les juridictions administratives.
  contrasts: [ordre administratif]
  related: [Cour de cassation, autorité judiciaire]
- headword: tribunal de police
  domain: procedure
  minLevel: 3
  plain: Juridiction qui juge les infractions les moins graves, comme un petit excès de vitesse.
  licence: Juridiction pénale à juge unique compétente pour les contraventions. Elle prononce des amendes et des peines restrictives de droits, jamais d'emprisonnement.
  articles: [cpp 521]
  contrasts: [tribunal correctionnel]
  related: [contravention]
- headword: tribunal de proximité
  domain: procedure
  minLevel: 4
  plain: Antenne locale de la justice, qui traite les petits conflits civils de la vie quotidienne.
  licence: Chambre détachée hors du siège du tribunal judiciaire, compétente notamment pour les petits litiges civils. Elle a succédé en 2020 aux tribunaux d'instance situés dans une autre commune.
  related: [tribunal judiciaire]
- headword: tribunal pour enfants
  domain: procedure
  minLevel: 3
  plain: Juridiction où un magistrat et deux citoyens jugent des mineurs pour des infractions sérieuses.
  licence: Juridiction échevinale jugeant les délits et contraventions de cinquième classe des mineurs, ainsi que les crimes commis avant seize ans. Elle siège en publicité restreinte.
  related: [juge des enfants]
- headword: juge de l'exécution
  domain: procedure
  minLevel: 5
  acronym: JEX
  plain: Magistrat qui règle les conflits nés des saisies et du recouvrement forcé des dettes.
  licence: Magistrat connaissant des difficultés relatives aux saisies et autorisant les mesures conservatoires. Il peut accorder des délais de grâce, mais non modifier la décision qui fonde les poursuites.
  articles: [coj L213-6]
  contrasts: [juge de l'application des peines]
  related: [saisie, titre exécutoire]
- headword: juge de l'application des peines
  domain: procedure
  minLevel: 4
  acronym: JAP
  plain: Magistrat qui suit les condamnés et peut, par exemple, autoriser une sortie de prison anticipée.
  licence: Magistrat fixant les modalités d'exécution des sanctions privatives ou restrictives de liberté. Il accorde, contrôle et retire les aménagements, avec l'aide du service pénitentiaire d'insertion et de probation.
  articles: [cpp 712-1]
  contrasts: [juge de l'exécution, juge des libertés et de la détention]
  related: [libération conditionnelle]
- headword: juge des contentieux de la protection
  domain: procedure
  minLevel: 5
  acronym: JCP
  plain: Magistrat chargé des loyers, des crédits à la consommation, du surendettement et des tutelles d'adultes.
  licence: Magistrat du tribunal judiciaire compétent pour les baux d'habitation, le crédit à la consommation, le surendettement et les majeurs vulnérables. Il a repris en 2020 une partie des fonctions du juge d'instance.
  related: [tribunal judiciaire, juge des tutelles]
- headword: juge du fond
  domain: procedure
  minLevel: 5
  plain: Tout tribunal ou cour qui examine à la fois ce qui s'est passé et les règles à appliquer.
  licence: Juridiction du premier ou du second degré, statuant en fait et en droit, par opposition à celle de cassation. L'expression s'oppose aussi au juge des référés, qui statue au provisoire.
  contrasts: [Cour de cassation]
  related: [appréciation souveraine, cour d'appel]
- headword: émolument
  domain: procedure
  minLevel: 5
  plain: Rémunération d'un notaire ou d'un autre professionnel du droit, dont le tarif est fixé par l'État.
  licence: Rémunération tarifée par voie réglementaire de certains actes des officiers ministériels et des avocats. Lorsqu'elle se rapporte à une instance, elle entre dans les dépens.
  otherSenses: [{ domain: family, text: "Part d'actif recueillie par un héritier, un légataire ou un époux commun en biens." }]
  contrasts: [honoraires]
  related: [dépens]
- headword: débours
  domain: procedure
  minLevel: 5
  plain: Sommes qu'un avocat ou un notaire avance pour son client et se fait ensuite rembourser.
  licence: Dépenses payées à des tiers par un professionnel du droit pour le compte de son client. Remboursées à l'identique, elles ne constituent pas une rémunération.
  contrasts: [honoraires]
  related: [dépens]
- headword: officier du ministère public
  domain: procedure
  minLevel: 6
  acronym: OMP
  plain: Policier qui tient le rôle du procureur pour les petites contraventions.
  licence: Fonctionnaire de police, en principe commissaire, exerçant les poursuites pour les contraventions des quatre premières classes, sous l'autorité du procureur de la République.
  articles: [cpp 45]
  related: [tribunal de police, ministère public]
- headword: officier de police judiciaire
  domain: procedure
  minLevel: 4
  acronym: OPJ
  plain: Enquêteur, souvent policier ou gendarme, qui a le pouvoir de placer quelqu'un en garde à vue.
  licence: Agent investi de la plénitude des pouvoirs d'enquête, dont le placement en garde à vue, sous la direction du procureur. Les maires et leurs adjoints ont aussi cette qualité.
  articles: [cpp 16]
  contrasts: [agent de police judiciaire]
  related: [police judiciaire]
- headword: agent de police judiciaire
  domain: procedure
  minLevel: 5
  acronym: APJ
  plain: Policier ou gendarme qui seconde les responsables d'une enquête, sans pouvoir décider d'une garde à vue.
  licence: Enquêteur aux pouvoirs limités, chargé de seconder les officiers, de constater les infractions et de recueillir des déclarations. Il ne peut décider d'une garde à vue.
  articles: [cpp 20]
  contrasts: [officier de police judiciaire]
  related: [police judiciaire]
- headword: chambre de l'instruction
  domain: procedure
  minLevel: 5
  plain: Partie de la cour d'appel qui contrôle le travail des juges enquêteurs et les détentions avant procès.
  licence: Formation de la cour d'appel statuant sur les recours et les nullités au cours de l'information judiciaire. Ancienne chambre d'accusation, elle connaît aussi de l'extradition et du mandat d'arrêt européen.
  related: [juge d'instruction, cour d'appel]
- headword: commission d'indemnisation des victimes d'infractions
  domain: procedure
  minLevel: 5
  acronym: CIVI
  plain: Juridiction qui accorde de l'argent aux personnes agressées, même si le coupable est inconnu ou sans ressources.
  licence: Juridiction civile allouant, au titre de la solidarité nationale, la réparation de certains dommages causés par des faits délictueux. Un fonds de garantie paie, puis se retourne contre l'auteur.
  articles: [cpp 706-3, cpp 706-4]
  related: [victime, fonds de garantie]
- headword: sapiteur
  domain: procedure
  minLevel: 6
  plain: Spécialiste qu'un expert consulte sur un point qui sort de son propre domaine.
  licence: Technicien d'une autre spécialité dont l'expert judiciaire recueille l'avis. L'expert reste responsable de sa mission et joint cet avis à son rapport.
  articles: [cpc 278]
  related: [expertise judiciaire]
