- headword: société
  domain: business
  minLevel: 3
  plain: Organisation créée en mettant en commun de l'argent, des biens ou du travail pour en partager les gains.
  licence: Groupement institué par des personnes qui affectent des apports à une entreprise commune, pour partager bénéfices ou économies et contribuer aux pertes. La loi admet parfois un associé unique.
  master: À la fois contrat et institution, elle réunit apports, vocation aux résultats et affectio societatis, et acquiert la personnalité morale par l'immatriculation. Depuis la loi Pacte de 2019, elle est gérée dans son intérêt social, en considération des enjeux sociaux et environnementaux.
  articles: [civ 1832, civ 1833]
  related: [associé, capital social, personne morale]
- headword: société anonyme
  domain: business
  minLevel: 4
  plain: Forme de grande entreprise, très encadrée par la loi, dont les actions peuvent être vendues en Bourse.
  licence: Groupement de capitaux, doté d'au moins 37 000 euros, que dirige un conseil d'administration ou un directoire sous le contrôle d'un conseil de surveillance.
  master: Société par actions commerciale par la forme, apte à la cotation, qui compte au moins deux actionnaires si elle n'est pas cotée. Ses organes sont hiérarchisés et leurs pouvoirs impérativement répartis, comme l'a jugé l'arrêt Motte ; ses administrateurs sont révocables ad nutum.
  articles: [com L225-1, com L224-2]
  acronym: SA
  contrasts: [société à responsabilité limitée, société par actions simplifiée]
  related: [société]
- headword: société à responsabilité limitée
  domain: business
  minLevel: 4
  plain: Forme de petite ou moyenne entreprise dirigée par un gérant, où chacun ne risque que ce qu'il a apporté.
  licence: Groupement commercial de un à cent associés, dirigé par un gérant, dont le capital est divisé en parts non négociables. Chacun ne supporte les pertes qu'à hauteur de son apport.
  master: Forme hybride introduite en 1925, qui limite le risque comme une société de capitaux et soumet les cessions aux tiers à agrément comme une société de personnes. Son gérant, personne physique, a droit à réparation s'il est révoqué sans juste motif.
  articles: [com L223-1]
  acronym: SARL
  contrasts: [société par actions simplifiée]
  related: [société]
- headword: société par actions simplifiée
  domain: business
  minLevel: 4
  plain: Forme d'entreprise très souple, représentée par un président, dont les fondateurs fixent eux-mêmes presque toutes les règles.
  licence: Groupement de capitaux dont les statuts fixent librement l'organisation, la loi n'imposant qu'un président. Il peut n'avoir qu'un associé et ne peut être coté.
  master: Forme contractuelle créée en 1994, sans capital minimum, dont les statuts peuvent stipuler agrément, exclusion et inaliénabilité pour dix ans au plus. Son président l'engage envers les tiers malgré toute limitation statutaire ; certaines décisions restent obligatoirement collectives.
  articles: [com L227-1, com L227-6]
  acronym: SAS
  related: [société]
- headword: associé
  domain: business
  minLevel: 3
  plain: Personne qui a apporté quelque chose à une entreprise et qui, en échange, y vote et reçoit une part des gains.
  licence: Personne qui, en contrepartie d'un apport, détient des parts ou des actions. Elle participe aux décisions collectives, aux bénéfices et aux pertes.
  master: Membre d'une société, titulaire de droits politiques et financiers. Son droit de participer aux décisions est d'ordre public, ses engagements ne peuvent être augmentés sans son accord et les clauses léonines sont réputées non écrites ; son obligation aux dettes dépend de la forme sociale.
  articles: [civ 1844, civ 1844-1]
  related: [société, capital social]
- headword: capital social
  domain: business
  minLevel: 4
  plain: Valeur totale de l'argent et des biens que les membres d'une entreprise lui ont apportés en échange de leurs parts.
  licence: Montant, inscrit dans les statuts, des apports en numéraire et en nature. Il sert de clé de répartition des droits entre les associés.
  master: Chiffre porté au passif du bilan, qui retient dans la société une valeur équivalente, non distribuable, et auquel les apports en industrie ne concourent pas. Sa fonction de gage des créanciers a décliné avec la disparition de la plupart des minimums légaux, au profit des capitaux propres.
  articles: [civ 1835, civ 1843-2]
  related: [société, associé]
- headword: commerçant
  domain: business
  minLevel: 1
  plain: Personne dont le métier est d'acheter des choses pour les revendre, comme un libraire.
  licence: Personne qui accomplit des actes de commerce à titre de profession habituelle, en son nom et pour son compte.
  master: Professionnel indépendant défini par ses actes, tenu de s'immatriculer et de tenir une comptabilité. L'immatriculation fait seulement présumer cette qualité ; celui qui exerce de fait en subit les charges sans pouvoir en réclamer les avantages.
  articles: [com L121-1]
  related: [acte de commerce, fonds de commerce]
- headword: acte de commerce
  domain: business
  minLevel: 5
  plain: Opération, comme acheter pour revendre, qui obéit aux règles spéciales du monde des affaires.
  licence: Opération soumise au droit des marchands en raison de sa nature, comme l'achat pour revendre, de sa forme, comme la lettre de change, ou de la profession de son auteur.
  master: Acte que la loi énumère sans le définir, et qu'aucun critère, spéculation, entremise ou entreprise, n'explique seul. Il emporte solidarité présumée et, à l'égard des commerçants, liberté de la preuve ; mixte, il reçoit un régime distributif.
  articles: [com L110-1, com L110-3]
  related: [commerçant]
- headword: fonds de commerce
  domain: business
  minLevel: 4
  plain: Tout ce qui permet à une boutique d'attirer ses clients, comme son nom, son matériel et son stock, sans les murs.
  licence: Ensemble des biens mobiliers, corporels et incorporels, qu'un exploitant réunit pour attirer et retenir une clientèle.
  master: Universalité de fait et meuble incorporel, qui n'existe que par une clientèle réelle et personnelle. Il exclut les immeubles et, en principe, créances, dettes et contrats, sauf notamment le bail et les contrats de travail ; il peut être vendu, nanti ou donné en location-gérance.
  articles: [com L141-5, com L142-2]
  related: [commerçant, bail]
- headword: cessation des paiements
  domain: business
  minLevel: 4
  plain: Moment où une entreprise n'a plus assez d'argent disponible pour régler les dettes arrivées à échéance.
  licence: État du débiteur dont l'actif disponible ne permet plus de faire face au passif exigible. Il doit être déclaré dans les quarante-cinq jours, sauf demande de conciliation.
  master: Crise de trésorerie, distincte de l'insolvabilité, appréciée en tenant compte des réserves de crédit et des moratoires. Elle sépare la sauvegarde du redressement ; sa date, qui peut être reportée jusqu'à dix-huit mois avant le jugement, ouvre la période suspecte.
  articles: [com L631-1, com L631-4]
  related: [redressement judiciaire, liquidation judiciaire]
- headword: redressement judiciaire
  domain: business
  minLevel: 4
  plain: Procédure par laquelle un tribunal tente de sauver une entreprise qui ne peut plus payer ses dettes.
  licence: Procédure collective ouverte à un débiteur en cessation des paiements pour poursuivre l'activité, maintenir l'emploi et apurer le passif.
  master: Procédure de sauvetage qui arrête les poursuites individuelles et interdit de payer les créances antérieures, soumises à déclaration. Au terme d'une période d'observation, elle aboutit à un plan, en principe de dix ans au plus, à une cession ou à la liquidation.
  articles: [com L631-1]
  contrasts: [liquidation judiciaire]
  related: [cessation des paiements]
- headword: liquidation judiciaire
  domain: business
  minLevel: 4
  plain: Fermeture, décidée par un tribunal, d'une entreprise impossible à sauver, dont on vend les biens pour payer les dettes.
  licence: Procédure collective qui met fin à l'activité d'un débiteur dont le sauvetage est manifestement impossible et réalise son actif au profit des créanciers.
  master: Procédure de réalisation de l'actif, globale ou par éléments, qui dessaisit le débiteur au profit d'un liquidateur. Sa clôture pour insuffisance d'actif ne rend pas, en principe, leur droit de poursuite aux créanciers ; le dirigeant fautif peut devoir combler le passif.
  articles: [com L640-1]
  related: [cessation des paiements]
- headword: concurrence déloyale
  domain: business
  minLevel: 4
  plain: Emploi de moyens malhonnêtes pour prendre les clients d'une autre entreprise, par exemple en la dénigrant.
  licence: Faute d'un opérateur économique qui nuit à un autre par dénigrement, confusion, désorganisation ou parasitisme.
  master: Abus de la liberté de la concurrence, sanctionné par la responsabilité délictuelle sans exigence d'intention ni de droit privatif, à la différence de la contrefaçon qui suppose un tel droit. La jurisprudence infère de la faute un préjudice, fût-il seulement moral.
  articles: [civ 1240]
  related: [responsabilité civile]
- headword: abus de biens sociaux
  domain: business
  minLevel: 4
  plain: Fait, pour un dirigeant, d'utiliser l'argent de son entreprise pour ses besoins personnels.
  licence: Délit du dirigeant de SARL ou de société par actions qui, de mauvaise foi et à des fins personnelles, use des actifs ou du crédit de celle-ci contre son intérêt.
  master: Délit de fonction, que l'accord des associés ne justifie pas, mais que l'intérêt du groupe peut écarter aux conditions de l'arrêt Rozenblum. Sa prescription court de la présentation des comptes, sauf dissimulation ; la société en est en principe la seule victime directe.
  articles: [com L241-3, com L242-6]
  acronym: ABS
  related: [abus de confiance, société]
